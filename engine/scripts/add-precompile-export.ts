import binaryen from 'assemblyscript/binaryen'

const EXPORT_NAME = 'precompile'
const FLAG_NAME = 'isPrecompiling'

/**
 * Chromium compiles a function on its first call, on the calling thread, and has no option to do it
 * earlier. This adds an export that calls every function once while a flag makes each return at
 * once, so that no later call compiles in the audio callback.
 */
export function addPrecompileExport(module: binaryen.Module): void {
  const functionRefs = Array.from({ length: module.getNumFunctions() }, (_, index) =>
    module.getFunctionByIndex(index)
  )
  const setFlag = (value: number) => module.global.set(FLAG_NAME, module.i32.const(value))
  module.addGlobal(FLAG_NAME, binaryen.i32, true, module.i32.const(0))
  functionRefs.forEach((functionRef) => addEarlyReturn(module, functionRef))
  const calls = functionRefs.map((functionRef) => createCall(module, functionRef))
  const body = module.block(null, [setFlag(1), ...calls, setFlag(0)])
  module.addFunction(EXPORT_NAME, binaryen.none, binaryen.none, [], body)
  module.addFunctionExport(EXPORT_NAME, EXPORT_NAME)
}

function addEarlyReturn(module: binaryen.Module, functionRef: binaryen.FunctionRef): void {
  const { results, body } = binaryen.getFunctionInfo(functionRef)
  const result = results === binaryen.none ? undefined : createZero(module, results)
  const earlyReturn = module.if(module.global.get(FLAG_NAME, binaryen.i32), module.return(result))
  // Binaryen's typings declare this static class as a member of a module.
  const { Function } = binaryen as unknown as Pick<binaryen.Module, 'Function'>
  Function.setBody(functionRef, module.block(null, [earlyReturn, body], results))
}

function createCall(module: binaryen.Module, functionRef: binaryen.FunctionRef) {
  const { name, params, results } = binaryen.getFunctionInfo(functionRef)
  const operands = binaryen.expandType(params).map((type) => createZero(module, type))
  const call = module.call(name, operands, results)
  return results === binaryen.none ? call : module.drop(call)
}

function createZero(module: binaryen.Module, type: binaryen.Type): binaryen.ExpressionRef {
  if (type === binaryen.i32) return module.i32.const(0)
  if (type === binaryen.i64) return module.i64.const(0n)
  if (type === binaryen.f32) return module.f32.const(0)
  if (type === binaryen.f64) return module.f64.const(0)
  if (type === binaryen.v128) return module.v128.const(new Uint8Array(16))
  throw new Error(`Binaryen type ${type} is not a numeric or vector type`)
}
