import { toApiError } from './ApiError';

/** Resolves to the validated body of a generated client call, or rejects with an `ApiError`. */
export async function callApi<Data>(request: Promise<{ data: Data }>): Promise<Data> {
  try {
    return (await request).data;
  } catch (error) {
    const apiError = toApiError(error);
    if (apiError.code === 'invalid_response') {
      console.warn(`Response does not match the API contract: ${apiError.message}`);
    }
    throw apiError;
  }
}
