import { spawnSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import {
  listModuleFiles,
  MODULES_DIRECTORY,
  parseSwift,
  readShellSurface,
  readTypeScriptSurfaces,
} from '../support/module-surfaces'

const NATIVE_DIRECTORY = join(MODULES_DIRECTORY, '../../engine/native')
/** Android has no plug-in format. */
const IOS_ONLY_MODULE = 'TonekilnPluginsModule'
const JNI_TYPES = {
  Boolean: 'jboolean',
  ByteArray: 'jbyteArray',
  ByteBuffer: 'jobject',
  Double: 'jdouble',
  Int: 'jint',
  IntArray: 'jintArray',
  Long: 'jlong',
  String: 'jstring',
  Unit: 'void',
}

const swiftFiles = listModuleFiles('.swift')
const kotlinFiles = listModuleFiles('.kt')
const bindings = readTypeScriptSurfaces()

describe.each([
  ['Swift', swiftFiles, bindings],
  ['Kotlin', kotlinFiles, bindings.filter(({ name }) => name !== IOS_ONLY_MODULE)],
])('the %s shell', (_language, files, modules) => {
  const findSource = (name) => files.find((file) => file.name === name).source

  test.each(modules)('of $name exposes what the binding declares', ({ name, surface }) => {
    expect(readShellSurface(findSource(name))).toEqual(surface)
  })

  test.each(modules)('of $name has the name that the binding requires', ({ name }) => {
    const [, moduleName] = findSource(name).match(/Name\("(\w+)"\)/)
    const bindingSource = listModuleFiles('Module.ts')
      .map(({ source }) => source)
      .join()
    expect(bindingSource).toContain(`<${name}>('${moduleName}')`)
  })
})

test.each(swiftFiles)('the Swift file $name parses', ({ source }) => {
  const errors = parseSwift(source).findAll({ rule: { kind: 'ERROR' } })
  expect(errors.map((error) => error.text())).toEqual([])
})

test('every C name that the Swift uses is in a header', () => {
  const headers = [
    ...readdirSync(join(NATIVE_DIRECTORY, 'include')).map((name) =>
      join(NATIVE_DIRECTORY, 'include', name)
    ),
    join(NATIVE_DIRECTORY, 'generated/tonekiln-protocol.h'),
    ...listModuleFiles('.h').map(({ path }) => path),
  ]
  const listNames = (source) => source.match(/\btonekiln_\w+/gi) ?? []
  const declaredNames = headers.flatMap((path) => listNames(readFileSync(path, 'utf8')))
  const usedNames = swiftFiles.flatMap(({ source }) => listNames(source))
  expect(usedNames.filter((name) => !declaredNames.includes(name))).toEqual([])
})

test('the external functions of the Kotlin are those that the JNI files define', () => {
  const declared = kotlinFiles.flatMap(({ name: className, source }) =>
    [...source.matchAll(/external fun (\w+)\(([^)]*)\)(?:: (\w+))?/g)].map(
      ([, name, parameters, result = 'Unit']) => {
        const types = [...parameters.matchAll(/: (\w+)/g)].map(([, type]) => JNI_TYPES[type])
        return `${JNI_TYPES[result]} ${className}_${name}(${types})`
      }
    )
  )
  const defined = listModuleFiles('-jni.cpp').flatMap(({ source }) =>
    [...source.matchAll(/(\w+) JNICALL\s+Java_app_tonekiln_audio_(\w+)\(([^)]*)\)/g)].map(
      ([, result, name, parameters]) => {
        const types = parameters.split(',').map((parameter) => parameter.trim().split(' ')[0])
        return `${result} ${name}(${types.slice(2)})`
      }
    )
  )
  expect(defined.sort()).toEqual(declared.sort())
  expect(defined).not.toEqual([])
})

test('ktlint accepts the Kotlin', () => {
  const paths = kotlinFiles.map(({ path }) => path)
  const { error, status, stdout } = spawnSync('ktlint', paths, {
    encoding: 'utf8',
    timeout: 110_000,
  })
  expect(status, error?.message ?? stdout).toBe(0)
})
