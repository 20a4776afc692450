const { transformSync } = require('esbuild');

// esbuild starts several times faster than Babel. It does not hoist jest.mock: phone tests use Babel for that.
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'inline',
      supported: { 'dynamic-import': false },
    }),
};
