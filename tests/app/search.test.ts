import { launchApp } from './support';

test('a corrected search is announced, and is offered again after a restart', async () => {
  const { screen, fireEvent } = await launchApp('/search');
  fireEvent.changeText(await screen.findByTestId('search-input'), 'banannas');
  await screen.findByText('Showing results for “bananas”');

  const again = await launchApp('/search');
  await again.user.press(await again.screen.findByText('bananas'));
  expect((await again.screen.findAllByTestId('product-card'))[0]).toHaveTextContent(/Bananas.*also at \d stores/);
});
