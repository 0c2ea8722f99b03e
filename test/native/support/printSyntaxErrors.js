const { Language, Parser } = require('web-tree-sitter');

function collectErrors(node) {
  if (node.isError || node.isMissing) {
    return [`line ${node.startPosition.row + 1}: ${node.text || `missing ${node.type}`}`];
  }
  return node.children.flatMap(collectErrors);
}

async function printSyntaxErrors(language, sourceText) {
  const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`);
  await Parser.init();
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  console.log(JSON.stringify(collectErrors(parser.parse(sourceText).rootNode)));
}

void printSyntaxErrors(...process.argv.slice(2));
