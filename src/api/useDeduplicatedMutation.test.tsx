import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useDeduplicatedMutation } from './useDeduplicatedMutation';

function renderMutation(sendRequest: (name: string) => Promise<void>) {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  return renderHook(() => useDeduplicatedMutation({ mutationFn: sendRequest }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
}

test('sends one request for a double tap', async () => {
  const sendRequest = jest.fn().mockResolvedValue(undefined);
  const { result } = await renderMutation(sendRequest);

  await act(() => {
    result.current.mutate('Agdal');
    result.current.mutate('Agdal');
  });

  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('sends the request again after a failure', async () => {
  const sendRequest = jest.fn().mockRejectedValueOnce(new Error('timeout'));
  const { result } = await renderMutation(sendRequest);
  await act(() => result.current.mutate('Agdal'));
  await waitFor(() => expect(result.current.isError).toBe(true));

  await act(() => result.current.mutate('Agdal'));

  await waitFor(() => expect(result.current.isSuccess).toBe(true));
});

test('sends a call with other variables while one is pending', async () => {
  const sendRequest = jest.fn().mockResolvedValue(undefined);
  const { result } = await renderMutation(sendRequest);

  await act(() => {
    result.current.mutate('Agdal');
    result.current.mutate('Hassan');
  });

  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  expect(sendRequest).toHaveBeenCalledTimes(2);
});
