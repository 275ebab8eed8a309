const { readdirSync, readFileSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')
const { promisify } = require('node:util')
const { brotliCompress, gzip } = require('node:zlib')

// Puts a .br and a .gz beside each file of the web build, for the server to send as they are.

const dist = join(__dirname, '..', 'dist')

async function compress(path) {
  const bytes = readFileSync(path)
  writeFileSync(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }))
  writeFileSync(`${path}.br`, await promisify(brotliCompress)(bytes))
}

for (const name of readdirSync(dist, { recursive: true })) {
  if (/\.(js|css|html|ico)$/.test(name)) compress(join(dist, name))
}
