#!/bin/sh
# Installs the packed package in an empty folder, and uses its command as an operator would.
set -eu
folder=$(mktemp -d)
server=
trap '[ -z "$server" ] || { kill "$server"; wait "$server"; }; rm -rf "$folder"' EXIT

npm pack --silent --pack-destination "$folder" >/dev/null
cd "$folder"
npm install --silent --prefix . ./*.tgz
panchang=node_modules/.bin/panchang

# The Swiss Ephemeris gives 6:32:03 AM.
$panchang day 2025-03-14 --city "New Delhi" | grep 'Sunrise.*6:32 AM'

: >log
DATABASE_URL= $panchang serve --port 0 --data data >log &
server=$!
until url=$(grep -o -m 1 'http://[0-9.:]*' log); do
  kill -0 "$server"
  sleep 1
done
node - "$url" <<'SCRIPT'
const assert = require('node:assert/strict');
const get = async (path, options) => {
  const response = await fetch(process.argv[2] + path, options);
  assert.equal(response.status, 200, path);
  return response;
};
(async () => {
  assert.match(await (await get('/library')).text(), /id="root"/);
  const files = (await (await get('/sw.js')).text()).match(/(?<=url:")[^"]+/g);
  assert(files.some((file) => file.endsWith('.ttf')));
  for (const file of files) await (await get(`/${file}`)).arrayBuffer();
  const body = JSON.stringify({ email: 'devotee@example.org', password: 'a long password' });
  const signUp = await get('/api/sign-up', { method: 'POST', headers: { 'content-type': 'application/json' }, body });
  assert((await signUp.json()).authToken);
  console.log(`The installed package serves ${files.length} files of the app, and signs a user up.`);
})();
SCRIPT
