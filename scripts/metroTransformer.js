const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const upstreamTransformer = require('@react-native/metro-babel-transformer');
const { build } = require('esbuild');

const PROJECT_ROOT = path.dirname(__dirname);
const LIBRARY_DIRECTORY = path.join(PROJECT_ROOT, 'src', 'utils', 'libraries');

/** Returns one module that holds the code which the exports of `entryPath` reach. */
async function bundleExports(entryPath, isDevelopment) {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    format: 'esm',
    minify: true,
    define: { 'process.env.NODE_ENV': JSON.stringify(isDevelopment ? 'development' : 'production') },
    // The rest of the app shares these instances.
    external: ['react', 'react-native*'],
    // Its build is CommonJS, which cannot be tree-shaken, so its published source is compiled.
    alias: { 'victory-native': 'victory-native/src' },
  });
  return outputFiles[0].text;
}

/** Metro does not tree-shake, so esbuild does that for each module of `LIBRARY_DIRECTORY` before Babel runs. */
module.exports = {
  async transform(input) {
    const filePath = path.resolve(PROJECT_ROOT, input.filename);
    const isLibrary = path.dirname(filePath) === LIBRARY_DIRECTORY;
    const src = isLibrary ? await bundleExports(filePath, input.options.dev) : input.src;
    return upstreamTransformer.transform({ ...input, src });
  },

  /** Metro's own key covers neither the Babel configuration nor the packages that esbuild reads. */
  getCacheKey() {
    const hash = createHash('sha256').update(upstreamTransformer.getCacheKey());
    for (const name of ['babel.config.js', 'package-lock.json'])
      hash.update(readFileSync(path.join(PROJECT_ROOT, name)));
    return hash.digest('hex');
  },
};
