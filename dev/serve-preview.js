const fs = require('node:fs/promises');
const path = require('node:path');
const { parseArgs } = require('node:util');
const connect = require('connect');
const Metro = require('metro');
const postcss = require('postcss');
const serveStatic = require('serve-static');
const tailwindcss = require('tailwindcss');

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: '8090' },
    production: { type: 'boolean', default: false },
  },
});

const resolvePath = relativePath => path.join(__dirname, '..', relativePath);
const origin = `http://localhost:${options.port}`;
const bundlePath = `/dev/index.bundle?platform=web&dev=${!options.production}`;

// Metro has no CSS pipeline, so Tailwind runs here.
async function compileStylesheet() {
  const from = resolvePath('global.css');
  const { css } = await postcss([tailwindcss()]).process(
    await fs.readFile(from, 'utf8'),
    { from },
  );
  return css + (await fs.readFile(resolvePath('dev/frame.css'), 'utf8'));
}

const sqliteDirectory =
  'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm';
const previewMiddleware = connect()
  .use('/preview.css', (_request, response, next) =>
    compileStylesheet().then(
      css => response.setHeader('Content-Type', 'text/css').end(css),
      next,
    ),
  )
  .use('/preview.js', (_request, response) =>
    response.writeHead(307, { Location: bundlePath }).end(),
  )
  .use('/fonts', serveStatic(resolvePath('assets/fonts')))
  .use('/sqlite', serveStatic(resolvePath(sqliteDirectory)))
  .use(serveStatic(resolvePath('dev/public')));

async function servePreview() {
  const config = await Metro.loadConfig({
    config: resolvePath('dev/metro.config.js'),
    port: options.port,
  });
  await Metro.runServer(config, {
    host: 'localhost',
    unstable_extraMiddleware: [previewMiddleware],
  });
  console.log(`Saylight preview: ${origin} (building…)`);
  const response = await fetch(origin + bundlePath);
  console.log(response.ok ? `Ready: ${origin}` : await response.text());
}

servePreview().catch(error => {
  console.error(error.message);
  process.exit(1);
});
