const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const { codegenConfig } = require('../../package.json');

const MODULES_DIRECTORY = path.join(__dirname, '../../ios/Dinnerwheel/Modules');

const specHeader = fs.readFileSync(
  path.join(
    process.env.CODEGEN_DIRECTORY,
    'build/generated/ios/ReactCodegen',
    codegenConfig.name,
    `${codegenConfig.name}.h`,
  ),
  'utf8',
);

function readModuleFile(fileName) {
  return fs.readFileSync(path.join(MODULES_DIRECTORY, fileName), 'utf8');
}

/** Returns the Objective-C instance method signatures, whitespace collapsed. */
function listSignatures(source) {
  return [...source.matchAll(/^- \([^;{]+/gm)].map(([signature]) =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

function listSpecSignatures(moduleName) {
  const [protocol] = specHeader.match(
    new RegExp(`@protocol ${moduleName}Spec .*?@end`, 's'),
  );
  const signatures = listSignatures(protocol);
  assert.notEqual(signatures.length, 0, `${moduleName}Spec has no methods`);
  return signatures;
}

function getObjectiveCSelector(signature) {
  return (signature.match(/\w+:/g) ?? signature.match(/\w+$/)).join('');
}

/** Returns the selectors that Swift exports for the public static methods. */
function listSwiftSelectors(source) {
  return [...source.matchAll(/public static func (\w+)\((.*?)\)/gs)].map(
    ([, name, parameters]) =>
      name + parameters.replace(/_ \w+|(?<=:)[^,]+|[,\s]/g, ''),
  );
}

for (const [moduleName, className] of Object.entries(
  codegenConfig.ios.modulesProvider,
)) {
  const adapter = readModuleFile(`${className}.mm`);
  const swiftClassName = `${moduleName.replace(/^Native/, '')}Module`;

  test(`${className} provides ${moduleName}`, () => {
    assert.ok(adapter.includes(`@implementation ${className}\n`));
    assert.ok(adapter.includes(`return @"${moduleName}";`));
    assert.ok(adapter.includes(`${moduleName}SpecJSI>(params)`));
  });

  test(`${className} implements every generated signature`, () => {
    const implemented = listSignatures(adapter);
    const missing = listSpecSignatures(moduleName).filter(
      signature => !implemented.includes(signature),
    );
    assert.deepEqual(missing, []);
  });

  test(`${swiftClassName} exports every generated selector`, () => {
    assert.deepEqual(
      listSwiftSelectors(readModuleFile(`${swiftClassName}.swift`)).sort(),
      listSpecSignatures(moduleName).map(getObjectiveCSelector).sort(),
    );
  });
}
