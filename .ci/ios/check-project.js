const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const {
  filePaths,
  objects,
  projectSource,
  readPlist,
  readText,
  resolvePath,
  targets,
} = require('./xcodeProject');

const OBJECT_ID = /\b([0-9A-F]{24})\b/g;
const ASSET_NAME =
  /(?:Color\(|Image\(|named: |<image name=|<namedColor name=)"(\w+)"/g;
const SOURCE_DIRECTORIES = {
  Dinnerwheel: ['Dinnerwheel', 'Shared'],
  DinnerwheelWidgets: ['DinnerwheelWidgets', 'Shared', 'WidgetModel/Sources'],
};

const app = targets.find(({ name }) => name === 'Dinnerwheel');
const extension = targets.find(({ name }) => name === 'DinnerwheelWidgets');
const scheme = readText(
  'Dinnerwheel.xcodeproj/xcshareddata/xcschemes/Dinnerwheel.xcscheme',
);

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

function listFiles(directory, pattern) {
  return fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .filter(filePath => pattern.test(filePath))
    .map(filePath => path.join(directory, filePath));
}

function assertSubset(values, superset) {
  assert.deepEqual(
    values.filter(value => !superset.includes(value)),
    [],
  );
}

function assertFilesExist(paths) {
  assert.deepEqual(
    paths.filter(filePath => !fs.existsSync(resolvePath(filePath))),
    [],
  );
}

test('the project and the scheme refer only to defined objects', () => {
  assertSubset(
    listCaptures(projectSource + scheme, OBJECT_ID),
    Object.keys(objects),
  );
});

test('every file reference exists', () => {
  assertFilesExist(filePaths);
});

test("the scheme's StoreKit configuration is in the project", () => {
  const [storeKitPath] = listCaptures(scheme, /identifier = "(.+\.storekit)"/g);
  // Xcode resolves the path against the workspace that `pod install` creates.
  assertSubset([path.join('Dinnerwheel.xcworkspace', storeKitPath)], filePaths);
});

test('the app depends on the widget extension', () => {
  assertSubset(
    [extension.id],
    app.dependencies.map(id => objects[id].target),
  );
});

test('the app embeds the widget extension', () => {
  const embedPhase = app.phases.find(
    ({ name }) => name === 'Embed Foundation Extensions',
  );
  assertSubset(
    [extension.productReference],
    embedPhase.files.map(id => objects[id].fileRef),
  );
});

test("the app's launch storyboard is a resource", () => {
  const { UILaunchStoryboardName } = readPlist('Dinnerwheel/Info.plist');
  assertSubset(
    [`Dinnerwheel/${UILaunchStoryboardName}.storyboard`],
    app.resourcePaths,
  );
});

test("the app's scene delegate is compiled", () => {
  const [className] = listCaptures(
    readText('Dinnerwheel/Info.plist'),
    /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
  );
  assertSubset([`Dinnerwheel/${className}.swift`], app.sourcePaths);
});

for (const { name, configurations, resourcePaths, sourcePaths } of targets) {
  const catalogPath = resourcePaths.find(filePath =>
    filePath.endsWith('.xcassets'),
  );
  const fontFileNames = resourcePaths
    .filter(filePath => filePath.endsWith('.ttf'))
    .map(filePath => path.basename(filePath));
  const sourceText = [...sourcePaths, ...listFiles(name, /\.storyboard$/)]
    .map(readText)
    .join('\n');

  test(`${name} compiles exactly the files in its source directories`, () => {
    const expected = SOURCE_DIRECTORIES[name].flatMap(directory =>
      listFiles(directory, /\.(swift|mm)$/),
    );
    assert.deepEqual([...sourcePaths].sort(), expected.sort());
  });

  test(`${name} bundles its privacy manifest`, () => {
    const manifestPath = `${name}/PrivacyInfo.xcprivacy`;
    assertSubset([manifestPath], resourcePaths);
    assert.equal(readPlist(manifestPath).NSPrivacyTracking, false);
  });

  test(`${name} bundles the fonts that its code names`, () => {
    const fontNames = listCaptures(sourceText, /Font\.custom\("(.+?)"/g);
    assertSubset(
      fontNames.map(fontName => `${fontName}.ttf`),
      fontFileNames,
    );
  });

  test(`${name} has the assets that its code names`, () => {
    const assetNames = fs
      .readdirSync(resolvePath(catalogPath))
      .map(entry => path.parse(entry).name);
    assertSubset(listCaptures(sourceText, ASSET_NAME), assetNames);
  });

  test(`${name} has the image files that its asset catalog names`, () => {
    for (const contentsPath of listFiles(catalogPath, /Contents\.json$/)) {
      const { images = [] } = JSON.parse(readText(contentsPath));
      assertFilesExist(
        images.map(({ filename }) =>
          path.join(path.dirname(contentsPath), filename),
        ),
      );
    }
  });

  for (const { name: configurationName, buildSettings } of configurations) {
    test(`${name} ${configurationName} registers exactly the bundled fonts`, () => {
      const { UIAppFonts } = readPlist(buildSettings.INFOPLIST_FILE);
      assert.deepEqual(UIAppFonts.sort(), [...fontFileNames].sort());
    });

    test(`${name} ${configurationName} is entitled to the snapshot's App Group`, () => {
      const entitlements = readPlist(buildSettings.CODE_SIGN_ENTITLEMENTS);
      assert.deepEqual(
        entitlements['com.apple.security.application-groups'],
        listCaptures(sourceText, /"(group\.[\w.]+)"/g),
      );
    });
  }
}
