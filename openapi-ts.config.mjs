import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: {
    path: 'src/api/generated',
    // Deleting the directory first would break the bundle of a running Metro.
    clean: false,
    // The generated runtime uses DOM types, which conflict with React Native's. Callers stay checked.
    header: ['// @ts-nocheck', '// Generated from server/openapi.json by `npm run api:generate`.'],
  },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    // The server validates requests, so their schemas would only enlarge the bundle.
    { name: 'zod', dates: { offset: true }, requests: false },
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
  ],
});
