const LINES_PER_BLOCK = 10;

/** A selection can span the lines of one block. One text of all lines could be too tall to draw. */
export function splitIntoBlocks(lines: string[]): string[] {
  const blocks: string[] = [];
  for (let start = 0; start < lines.length; start += LINES_PER_BLOCK) {
    blocks.push(lines.slice(start, start + LINES_PER_BLOCK).join('\n'));
  }
  return blocks;
}
