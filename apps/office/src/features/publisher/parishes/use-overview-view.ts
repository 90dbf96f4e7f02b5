import { OverviewView } from '@parish/contract/office';
import { useSearchParams } from 'react-router';

const usualView = OverviewView.parse({});

/** The list's order and filter are in the page's address, so that the browser's Back keeps them. */
export function useOverviewView() {
  const [search, setSearch] = useSearchParams();
  const view = OverviewView.catch(usualView).parse(Object.fromEntries(search));

  function changeView(change: Partial<OverviewView>) {
    setSearch({ ...view, ...change }, { replace: true, preventScrollReset: true });
  }

  return { view, changeView };
}
