import { build } from 'esbuild';

// The domain package is TypeScript source, so it is bundled; other packages stay in node_modules.
await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts', 'src/services/passcode-worker.mjs'],
  entryNames: '[name]',
  outdir: 'dist',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  packages: 'external',
  alias: { '@shuttle-adda/domain': '../domain/src/index.ts' },
  tsconfigRaw: {},
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
});
