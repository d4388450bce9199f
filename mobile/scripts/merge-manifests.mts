// The part of Android's manifest merge that can fail a build: two manifests giving one attribute
// different values, with no `tools:replace` in ours to settle it.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import plugins from 'expo/config-plugins.js';

type Attributes = Record<string, string | undefined>;
/** Each element's attributes, under a key such as `application/provider .FileProvider`. */
type Elements = Map<string, Attributes>;

/**
 * The `<application>` of each library that Gradle fetches from JitPack, read in its source. Google's
 * libraries set no such attributes, but these often keep those of Android Studio's template.
 */
const fetchedLibraries: Record<string, Attributes> = {
  'com.github.kaushik-naik:TAndroidLame': {
    'android:allowBackup': 'true',
    'android:label': '@string/app_name',
    'android:supportsRtl': 'true',
  },
  'com.github.zacharee:AndroidPdfViewer': {},
};
const FROM_JITPACK = /^\s*(?:implementation|api)\W+(com\.github\.[\w-]+:[\w-]+):/gm;

interface XmlElement {
  $?: Attributes;
}

function addElements(parent: object, path: string, elements: Elements): Elements {
  for (const [tag, children] of Object.entries(parent)) {
    // These are added side by side, never merged.
    if (!Array.isArray(children) || tag === 'intent-filter' || tag === 'queries') continue;
    for (const child of children as XmlElement[]) {
      const name = tag === 'application' ? '' : ` ${child.$?.['android:name']}`;
      elements.set(path + tag + name, child.$ ?? {});
      addElements(child, `${path}${tag}${name}/`, elements);
    }
  }
  return elements;
}

async function readManifest(path: string): Promise<Elements> {
  const { manifest } = await plugins.AndroidConfig.Manifest.readAndroidManifestAsync(path);
  return addElements(manifest, '', new Map());
}

/** The Android folder of every library that the build links. */
function linkedFolders(): string[] {
  const command = createRequire(import.meta.url).resolve('expo/bin/autolinking');
  const listings = ['resolve', 'react-native-config'].map((listing) =>
    execFileSync(process.execPath, [command, listing, '--platform', 'android', '--json']),
  );
  const folders = [...listings.join().matchAll(/"sourceDir":(".+?")/g)];
  return [...new Set(folders.map(([, quoted = '']) => JSON.parse(quoted) as string))];
}

async function libraryManifests(): Promise<Map<string, Elements>> {
  const manifests = new Map<string, Elements>();
  for (const folder of linkedFolders()) {
    for (const name of ['AndroidManifest.xml', 'AndroidManifestNew.xml']) {
      const path = join(folder, 'src/main', name);
      if (existsSync(path)) manifests.set(path, await readManifest(path));
    }
    for (const script of readdirSync(folder).filter((name) => name.startsWith('build.gradle'))) {
      const gradle = readFileSync(join(folder, script), 'utf8');
      for (const [, library = ''] of gradle.matchAll(FROM_JITPACK)) {
        const application = fetchedLibraries[library];
        if (!application) throw new Error(`Read the manifest of ${library}, and list it here`);
        manifests.set(library, new Map([['application', application]]));
      }
    }
  }
  return manifests;
}

function* conflictsOf(ours: Attributes, theirs: Attributes): Generator<string> {
  if (ours['tools:node'] === 'remove' || ours['tools:node'] === 'replace') return;
  const settled = ours['tools:replace']?.split(/,\s*/) ?? [];
  for (const [name, value] of Object.entries(theirs)) {
    const differs = name.startsWith('android:') && (ours[name] ?? value) !== value;
    if (differs && !settled.includes(name)) yield `${name} is "${value}", ours "${ours[name]}"`;
  }
}

/** What would fail the merge, and the permissions that the merged manifest would ask for. */
export async function mergeManifests(
  appManifest: string,
): Promise<{ conflicts: string[]; permissions: string[] }> {
  const merged = await readManifest(appManifest);
  const conflicts: string[] = [];
  for (const [library, elements] of await libraryManifests()) {
    for (const [key, theirs] of elements) {
      const ours = merged.get(key) ?? {};
      for (const conflict of conflictsOf(ours, theirs)) {
        conflicts.push(`${library}: ${key}: ${conflict}`);
      }
      merged.set(key, { ...theirs, ...ours });
    }
  }
  const permissions = [...merged]
    .filter(
      ([key, { 'tools:node': node }]) => key.startsWith('uses-permission') && node !== 'remove',
    )
    .map(([key]) => key.replace(/^\S+ (android\.permission\.)?/, ''));
  return { conflicts, permissions: permissions.sort() };
}
