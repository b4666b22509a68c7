import { zodResolver } from '@hookform/resolvers/zod';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from './FormTextField';

const schema = z.object({ name: z.string().min(2, 'Name is too short') });

function NameForm() {
  const { control } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
    mode: 'onBlur',
  });
  return <FormTextField control={control} name="name" label="Name" />;
}

test('shows the validation message and keeps the typed text', async () => {
  await render(<NameForm />);

  await userEvent.type(screen.getByLabelText('Name'), 'S');

  expect(await screen.findByText('Name is too short', { exact: false })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('S');
});
