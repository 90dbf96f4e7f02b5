import { screen } from '@testing-library/react-native';
import { openApp } from '../phone/support/open-app';
import { guestsPhone } from '../phone/support/phone';
import { openTab, tap } from '../phone/support/user';

const violet = { backgroundColor: '#E0D4EA' };
const white = { backgroundColor: '#FFFFFF' };

async function openDecember(year) {
  await openApp({ device: guestsPhone({ now: `${year}-12-10T09:00-06:00` }) });
  await openTab('Readings');
  await tap('button', 'Liturgical Calendar');
}

describe.each([2022, 2028, 2040])('in December %i', (year) => {
  test('the Advent weekdays are tinted violet', async () => {
    await openDecember(year);

    const weekdays = await screen.findAllByRole('button', { name: /^(?!Sunday).*Advent/ });

    expect(weekdays.length).toBeGreaterThanOrEqual(10);
    for (const weekday of weekdays) expect(weekday).toHaveStyle(violet);
  });

  test('December 25 is white', async () => {
    await openDecember(year);

    expect(await screen.findByRole('button', { name: /December 25, .*White/ })).toHaveStyle(white);
  });
});
