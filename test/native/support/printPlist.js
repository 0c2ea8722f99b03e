const { readFileSync } = require('node:fs');

async function printPlist(filePath) {
  const { parse } = await import('plist');
  console.log(JSON.stringify(parse(readFileSync(filePath, 'utf8'))));
}

void printPlist(process.argv[2]);
