import { runCodegen } from '../../scripts/codegen';
import { listFiles, readText } from './support/projectFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/belfry';
const KOTLIN_TYPES = { double: 'Double', boolean: 'Boolean' };

const removeWhitespace = text => text.replace(/\s/g, '');

function buildKotlinSignature([, returnType, name, parameterList]) {
  const parameters = [...parameterList.matchAll(/(\w+) (\w+)/g)].map(
    ([, type, parameter]) => `${parameter}: ${KOTLIN_TYPES[type] ?? type}`,
  );
  const suffix = returnType === 'void' ? '{' : `: ${KOTLIN_TYPES[returnType]}`;
  return `override fun ${name}(${parameters.join(', ')})${suffix}`;
}

function buildSelector([, declaration]) {
  return declaration.match(/\w+:(?=\()/g)?.join('') ?? declaration.trim();
}

let generated;

beforeAll(() => {
  generated = runCodegen();
});

test('the Kotlin module overrides every generated method with the same types', () => {
  const kotlin = removeWhitespace(readText(`${KOTLIN_DIRECTORY}/BelfryModule.kt`));
  const javaMethods = generated.javaSpec.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g);
  const signatures = [...javaMethods].map(buildKotlinSignature);

  const missing = signatures.filter(
    signature => !kotlin.replaceAll(',)', ')').includes(removeWhitespace(signature)),
  );

  expect(signatures).not.toEqual([]);
  expect(missing).toEqual([]);
});

test('the Objective-C++ module implements every generated selector', () => {
  const expected = generated.objectiveCSpec.match(/(?<=@selector\()[\w:]+/g);
  const methods = readText('ios/Belfry/BelfryModule.mm').matchAll(/^- \([^)]+\)([^{]+)\{/gm);

  expect([...methods].map(buildSelector)).toEqual(expect.arrayContaining(expected));
});

test('both modules call the generated event emitter', () => {
  const [emitter] = generated.javaSpec.match(/emitOn\w+/);

  expect(readText(`${KOTLIN_DIRECTORY}/BelfryModule.kt`)).toContain(`${emitter}(`);
  expect(readText('ios/Belfry/BelfryModule.mm')).toContain(`${emitter}:`);
});

test('the module is registered on Android', () => {
  expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain('add(BelfryPackage())');
  expect(readText(`${KOTLIN_DIRECTORY}/BelfryPackage.kt`)).toContain('isTurboModule = true');
});

test('the module is registered on iOS', () => {
  const [, className] = generated.moduleProviders.match(/@"Belfry": @"(\w+)"/);
  const source = readText('ios/Belfry/BelfryModule.mm');

  expect(source).toContain(`@interface ${className} : NativeBelfrySpecBase <NativeBelfrySpec`);
  expect(source).toContain('std::make_shared<facebook::react::NativeBelfrySpecJSI>');
});

test('the network core imports only the JDK and OkHttp', () => {
  const rootPackages = listFiles(`${KOTLIN_DIRECTORY}/network`).flatMap(filePath =>
    readText(filePath).match(/(?<=^import )\w+/gm),
  );

  expect(new Set(rootPackages)).toEqual(new Set(['java', 'javax', 'okhttp3', 'okio']));
});
