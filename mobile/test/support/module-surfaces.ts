import swift from '@ast-grep/lang-swift'
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'
import { readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'

export const MODULES_DIRECTORY = join(import.meta.dirname, '../../modules')

const JAVASCRIPT_TYPES = {
  '[String]': 'string[]',
  'List<String>': 'string[]',
  Double: 'number',
  Int: 'number',
  Int32: 'number',
  String: 'string',
  UInt32: 'number',
  Uri: 'string',
  URL: 'string',
}

registerDynamicLanguage({ swift })

export function listModuleFiles(suffix: string) {
  return readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(suffix) && !/\/(generated|build|\.cxx)\//.test(path))
    .map((path) => ({
      name: basename(path, suffix),
      path: join(MODULES_DIRECTORY, path),
      source: readFileSync(join(MODULES_DIRECTORY, path), 'utf8'),
    }))
}

export function parseSwift(source: string) {
  return parse('swift', source).root()
}

/** Each module's surface is a sorted list such as `['async close(number)', 'event onChange']`. */
export function readTypeScriptSurfaces() {
  return listModuleFiles('.types.ts')
    .flatMap(({ source }) =>
      findKind(parse(Lang.TypeScript, source).root(), 'interface_declaration')
    )
    .map((declaration) => ({
      name: declaration.field('name').text(),
      surface: declaration
        .field('body')
        .children()
        .filter((member) => member.is('method_signature'))
        .map(describeMethod)
        .sort(),
    }))
    .filter(({ name }) => name.endsWith('Module'))
}

/** Expo's definition syntax differs between Swift and Kotlin only around a closure's parameters. */
export function readShellSurface(source: string) {
  const functionPattern =
    /(Async)?Function(?:<.*>)?\("(\w+)"\)(?: Coroutine)? \{\s*\(?((?:\w+: [\w?<>[\]]+,?\s*)*)/g
  const functions = [...source.matchAll(functionPattern)].map(([, isAsync, name, parameters]) => {
    const types = [...parameters.matchAll(/: ([\w<>[\]]+)(\??)/g)]
      .filter(([, type]) => type !== 'Promise')
      .map(([, type, isOptional]) => (JAVASCRIPT_TYPES[type] ?? type) + (isOptional && ' | null'))
    return describeFunction(name, types, Boolean(isAsync))
  })
  const eventNames = source.match(/\bEvents\((.*)\)/)?.[1].match(/\w+/g) ?? []
  return [...functions, ...eventNames.map((name) => `event ${name}`)].sort()
}

function describeMethod(method: SgNode) {
  const name = method.field('name').text()
  const types = method
    .field('parameters')
    .children()
    .filter((child) => child.isNamed())
    .map((parameter) => parameter.field('type').child(1).text())
  if (name === 'addListener') return `event ${types[0].slice(1, -1)}`
  return describeFunction(name, types, method.field('return_type').text().includes('Promise<'))
}

function describeFunction(name: string, types: string[], isAsync: boolean) {
  return `${isAsync ? 'async ' : ''}${name}(${types.join(', ')})`
}

function findKind(node: SgNode, kind: string) {
  return node.findAll({ rule: { kind } })
}
