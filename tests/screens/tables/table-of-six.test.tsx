import { waitFor } from '@testing-library/react-native';
import { filterAllergen, renderSampleMenu } from '@tests/support/menu-driver';
import { listRegisterLines } from '@tests/support/order-driver';
import { openTab, pressControl } from '@tests/support/user';

const COURSES = [
  { categoryName: 'Starters', tileName: /^Beef broth,/, kitchenStatus: 'fired' },
  { categoryName: 'Mains', tileName: /^Käsespätzle,/, kitchenStatus: 'held' },
  { categoryName: 'Desserts', tileName: /^Crème brûlée,/, kitchenStatus: 'held' },
];

async function orderCourses(seatNumbers) {
  for (const { categoryName, tileName } of COURSES) {
    await openTab(categoryName);
    for (const seatNumber of seatNumbers) {
      await pressControl(`Seat ${seatNumber}`, 'radio');
      await pressControl(tileName);
    }
  }
}

function listExpectedLines(seatNumbers, note) {
  return COURSES.flatMap(({ kitchenStatus }) =>
    seatNumbers.map((seatNumber) => ({ seatNumber, kitchenStatus, note })),
  );
}

test('books three courses for six seats, one with an allergy, without typing', async () => {
  const { operator } = await renderSampleMenu('Starters');
  await pressControl('Seats', 'switch');
  await pressControl('Add a seat');
  await pressControl('Add a seat');

  await orderCourses([1, 2, 3, 4, 5]);
  await filterAllergen('Nuts');
  await orderCourses([6]);
  await pressControl('Send 18 items');

  await waitFor(() =>
    expect(listRegisterLines(operator)).toMatchObject([
      ...listExpectedLines([1, 2, 3, 4, 5], ''),
      ...listExpectedLines([6], 'Allergy: Nuts'),
    ]),
  );
});
