import path from 'node:path';

import { findSyntaxErrors, listFiles, readText } from './support/projectFiles';

// No grammar accepts Objective-C++, so BelfryModule.mm is not parsed.
const LANGUAGES = { '.java': 'java', '.kt': 'kotlin', '.swift': 'swift', '.m': 'objc' };

const sources = [...listFiles('android/app/src'), ...listFiles('ios/Belfry')]
  .map(filePath => [filePath, LANGUAGES[path.extname(filePath)]])
  .filter(([, language]) => language !== undefined);

test.each([...sources, ['ios/Podfile', 'ruby']])('%s parses as %s', (filePath, language) => {
  expect(findSyntaxErrors(language, readText(filePath))).toEqual([]);
});

test.each(['kotlin', 'swift'])('the %s parser reports an unclosed parenthesis', language => {
  expect(findSyntaxErrors(language, 'class Broken { var total = (1 + }')).not.toEqual([]);
});
