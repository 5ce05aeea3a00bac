import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { BUILD_DIRECTORY, DESKTOP_DIRECTORY } from './layout'

interface Notice {
  name: string
  text: string
}

interface InstalledPackage {
  name: string
  version: string
  license?: string
  path: string
}

const INTRODUCTION = 'Tonekiln contains, or was built with, the following software and fonts.'
const SEPARATOR = '='.repeat(80)
const LICENCE_FILE_NAME = /^(licen[cs]e|copying|notice)/i
/** AssemblyScript's standard library and wabt's runtime header are compiled into the engine. */
const PACKAGE_SELECTOR =
  ':is([name="@tonekiln/mobile"], [name="@tonekiln/desktop"]) .prod:not(.workspace), #assemblyscript, #wabt'
const QUERY_OPTIONS = { encoding: 'utf8', maxBuffer: Infinity, timeout: 300_000 } as const

/** Returns one text, in which software with the same notice shares a section. */
export function collectThirdPartyNotices(): string {
  const namesByText = new Map<string, Set<string>>()
  for (const { name, text } of [...listNativeNotices(), ...listPackageNotices()]) {
    namesByText.set(text, (namesByText.get(text) ?? new Set<string>()).add(name))
  }
  const sections = Array.from(namesByText, ([text, names]) =>
    [SEPARATOR, ...names, SEPARATOR, text].join('\n')
  )
  return `${[INTRODUCTION, ...sections].join('\n\n')}\n`
}

function listNativeNotices(): Notice[] {
  const pathsByName: Record<string, string[]> = JSON.parse(
    readFileSync(join(BUILD_DIRECTORY, 'licence-paths.json'), 'utf8')
  )
  return Object.entries(pathsByName).map(([name, paths]) => ({ name, text: readLicences(paths) }))
}

function listPackageNotices(): Notice[] {
  const cwd = join(DESKTOP_DIRECTORY, '..')
  const packages: InstalledPackage[] = JSON.parse(
    execFileSync('npm', ['query', PACKAGE_SELECTOR], { ...QUERY_OPTIONS, cwd })
  )
  return packages.map(({ name, version, license, path }) => {
    const paths = readdirSync(path, { withFileTypes: true })
      .filter((entry) => entry.isFile() && LICENCE_FILE_NAME.test(entry.name))
      .map((entry) => join(path, entry.name))
    const text = readLicences(paths) || `Licence: ${license ?? 'not stated'}`
    return { name: `${name} ${version}`, text }
  })
}

/** A header's licence is its first comment. */
function readLicences(paths: string[]): string {
  const texts = paths.map((path) => {
    const text = readFileSync(path, 'utf8')
    return path.endsWith('.h') ? text.slice(0, text.indexOf('*/')).replace(/^[/ ]\* ?/gm, '') : text
  })
  return texts.map((text) => text.trim()).join('\n\n')
}
