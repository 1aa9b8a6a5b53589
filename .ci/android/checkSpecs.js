// Checks that a registered Kotlin module overrides every method of each generated
// spec with the same signature. The argument is codegen's output directory.
const assert = require('node:assert/strict');
const path = require('node:path');
const { readFiles } = require('./readFiles');

const KOTLIN_TYPES = { boolean: 'Boolean', double: 'Double' };

function toKotlinType(javaType) {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

function toKotlinSignature([, returnType, methodName, javaParameters]) {
  const parameters = [...javaParameters.matchAll(/(\w+) (\w+)/g)]
    .map(([, type, name]) => `${name}: ${toKotlinType(type)}`)
    .join(', ');
  const suffix = returnType === 'void' ? ' {' : `: ${toKotlinType(returnType)}`;
  return `override fun ${methodName}(${parameters})${suffix}`;
}

const specs = readFiles(process.argv[2], 'Spec.java');
const sources = readFiles('android/app/src/main/java', '.kt');
const reactPackage = sources.find(({ text }) =>
  text.includes(': BaseReactPackage()'),
);
assert.ok(specs.length > 0, `${process.argv[2]} contains no spec.`);

for (const spec of specs) {
  const specName = path.basename(spec.filePath, '.java');
  const [, packageName] = spec.text.match(/^package (.+);/m);
  const source = sources.find(({ text }) => text.includes(` ${specName}(`));
  assert.ok(source, `No Kotlin class extends ${specName}.`);

  const methods = spec.text.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g);
  const emitters = spec.text.matchAll(/void (emit\w+\()/g);
  const expectedFragments = [
    `import ${packageName}.${specName}`,
    ...Array.from(methods, toKotlinSignature),
    ...Array.from(emitters, ([, emitterCall]) => emitterCall),
  ];
  for (const fragment of expectedFragments) {
    assert.ok(
      source.text.includes(fragment),
      `${source.filePath} lacks "${fragment}".`,
    );
  }

  const moduleName = path.basename(source.filePath, '.kt');
  assert.ok(
    reactPackage.text.includes(`${specName}.NAME to ::${moduleName}`),
    `${reactPackage.filePath} does not register ${moduleName}.`,
  );
}
