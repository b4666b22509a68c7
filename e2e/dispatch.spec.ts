import {
  acceptOfferedJob,
  changeOrderStatus,
  createCourier,
  expect,
  offsetNorth,
  openSegment,
  placeOrder,
  restartApp,
  runSql,
  test,
} from './support';

test('staff add time, wait for a courier, replace a silent one and refund the counter payment', async ({
  openPhone,
  customer,
  restaurant,
  location,
}) => {
  const { id } = await placeOrder(customer, restaurant);
  const getOrder = async () => (await restaurant.owner.api.get(`/orders/${id}`)).data;
  const backdateColumn = (column: string) =>
    runSql(`UPDATE orders SET ${column} = now() - interval '6 minutes' WHERE id = :'id'`, { id });
  const { readyDueAt } = await changeOrderStatus(restaurant.owner, id, 'accepted', { prepMin: 20 });
  const staffPage = await openPhone({ user: restaurant.owner });
  await openSegment(staffPage, 'In the kitchen');

  await staffPage.getByRole('button', { name: /^Options for order/ }).click();
  await staffPage.getByRole('button', { name: /^Add 10/ }).click();
  await expect
    .poll(async () => Date.parse((await getOrder()).readyDueAt) - Date.parse(readyDueAt))
    .toBe(10 * 60_000);

  await backdateColumn('dispatch_due_at');
  await staffPage.getByRole('button', { name: 'Wait', exact: true }).click();
  await expect(staffPage.getByText('No courier has accepted this order.')).toBeHidden();

  const courier = await createCourier(offsetNorth(location, 3));
  await backdateColumn('dispatch_due_at');
  await acceptOfferedJob(courier);
  await staffPage.getByRole('button', { name: /^Record payment/ }).click();
  await expect(staffPage.getByText('45.00 MAD paid at the counter')).toBeVisible();
  const courierPage = await openPhone({ user: courier, position: null });
  await expect(courierPage.getByText('Waiting for the kitchen')).toBeVisible();

  await backdateColumn('assigned_at');
  await restartApp(staffPage);
  await openSegment(staffPage, 'In the kitchen');
  await staffPage.getByRole('button', { name: 'Replace the courier' }).click();
  await expect(courierPage.getByText('This delivery is no longer yours')).toBeVisible();

  await courierPage.getByRole('button', { name: 'Done' }).click();
  await courierPage.getByRole('tab', { name: 'Earnings' }).click();
  await courierPage.getByRole('button', { name: 'Cash by restaurant' }).click();
  await courierPage.getByRole('button', { name: /Owes you 45\.00/ }).click();
  await courierPage.getByRole('button', { name: 'Record a refund' }).click();
  await courierPage.getByRole('button', { name: 'Save' }).click();
  await expect(courierPage.getByText('Nothing owed').last()).toBeVisible();
});
