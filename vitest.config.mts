import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Specs lie outside every tsconfig, and Nest needs its decorators in them too.
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    include: ['{contract,backend,dev,test}/**/*.spec.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
