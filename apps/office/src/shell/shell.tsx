import { Burger } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Outlet, ScrollRestoration } from 'react-router';
import ribbon from '../ui/ribbon.svg';
import { useUnsavedWorkGuard } from '../ui/unsaved-work';
import { Account } from './account';
import { DeskNavigation } from './desk-navigation';
import classes from './shell.module.css';

export function Shell() {
  const [isMenuOpen, menu] = useDisclosure();
  useUnsavedWorkGuard();

  return (
    <div className={classes.shell}>
      <a href="#page" className={classes.skip}>
        Skip to the page
      </a>

      <header className={classes.side}>
        <div className={classes.brand}>
          <img src={ribbon} alt="" width={28} height={56} />
          <span>Parish Office</span>
          <Burger
            opened={isMenuOpen}
            onClick={menu.toggle}
            aria-label="Menu"
            aria-expanded={isMenuOpen}
            hiddenFrom="sm"
            ml="auto"
          />
        </div>

        <div className={classes.menu} data-open={isMenuOpen}>
          <DeskNavigation onNavigate={menu.close} />
          <Account />
        </div>
      </header>

      <main id="page" tabIndex={-1} className={classes.page}>
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
