import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import * as money from '../../domain/money';
import { setCartQuantity } from '../../store/cart';

async function openCart(quantitiesByName) {
  const app = await renderApp({
    prepare: (phone) =>
      Promise.all(
        Object.entries(quantitiesByName).map(([name, quantity]) =>
          phone.dispatch(setCartQuantity(phone.findDocument('articles', name), quantity)),
        ),
      ),
  });
  await app.press('Review');
  await screen.findByText('Total');
  return app;
}

it('says who can approve an order above the limit', async () => {
  await openCart({ 'Salmon fillet': '22.5' });

  expect(screen.getByText('Can be approved by: General manager')).toBeOnTheScreen();
});

it('restores a removed line with Undo', async () => {
  const { press } = await openCart({ 'Whole milk': '1', 'Salmon fillet': '1' });
  await press('Decrease Whole milk');

  await press('Undo');

  expect(await screen.findByRole('button', { name: 'Quantity of Whole milk: 1' })).toBeOnTheScreen();
});

it('swaps for the cheaper article in the same base quantity', async () => {
  const { press } = await openCart({ 'Butter, unsalted': '2' });

  await press(/Save €14.00 with Butter block/);
  await press(/4 × 5 kg/);

  expect(await screen.findByRole('button', { name: 'Quantity of Butter block: 4' })).toBeOnTheScreen();
});

it('explains a quantity with four decimals under its field', async () => {
  const { press, user } = await openCart({ 'Whole milk': '1' });
  await press('Quantity of Whole milk: 1');

  await user.paste(screen.getByLabelText('Quantity'), '1,2345');
  await press('Done');

  expect(await screen.findByRole('alert', { name: 'Use at most 3 decimals.' })).toBeOnTheScreen();
});

it('reports a failed save and stays in the cart', async () => {
  const { press, services } = await openCart({ 'Whole milk': '1' });
  services.storage.shouldFail = (method) => method === 'multiSet';

  await press('Submit order');

  expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
});

it('renders only the changed line again', async () => {
  const { press } = await openCart({ 'Butter, unsalted': '1', 'Whole milk': '1', 'Salmon fillet': '1' });
  // Each render of a line formats its net amount.
  const calculateLineNet = jest.spyOn(money, 'calculateLineNet');

  await press('Increase Whole milk');
  await screen.findByRole('button', { name: 'Quantity of Whole milk: 2' });

  const renderedNames = calculateLineNet.mock.calls
    .filter(([line]) => line.article && !line.taxRate)
    .map(([line]) => line.article.name);
  expect([...new Set(renderedNames)]).toEqual(['Whole milk']);
});
