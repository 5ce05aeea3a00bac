#include "plugin/script-runtime.h"

#include <quickjs.h>

#include <fstream>

namespace tonekiln {
namespace {

/** Owns one reference. */
struct ScriptValue {
  ScriptValue(JSContext* context, JSValue value) : context(context), value(value) {}
  ScriptValue(const ScriptValue&) = delete;
  ~ScriptValue() { JS_FreeValue(context, value); }

  JSContext* const context;
  const JSValue value;
};

std::string read_text(JSContext* context, JSValueConst value) {
  size_t length = 0;
  const char* characters = JS_ToCStringLen(context, &length, value);
  if (!characters) throw std::bad_alloc();
  std::string text(characters, length);
  JS_FreeCString(context, characters);
  return text;
}

std::span<const uint8_t> read_buffer(JSContext* context, JSValueConst array_buffer) {
  size_t length = 0;
  const uint8_t* data = JS_GetArrayBuffer(context, &length, array_buffer);
  return {data, length};
}

JSValue create_json_text(JSContext* context, const Json& fields) {
  const std::string text = fields.dump(-1, ' ', false, Json::error_handler_t::replace);
  return JS_NewStringLen(context, text.data(), text.size());
}

JSValue create_buffer(JSContext* context, const Bytes& bytes) {
  return JS_NewArrayBufferCopy(context, bytes.data(), bytes.size());
}

void throw_if_failed(const ScriptValue& result) {
  if (!JS_IsException(result.value)) return;
  const ScriptValue exception(result.context, JS_GetException(result.context));
  throw std::runtime_error(read_text(result.context, exception.value));
}

JSValue call_bridge(JSContext* context, JSValueConst, int, JSValueConst* arguments) try {
  const auto bytes = read_buffer(context, arguments[2]);
  Message request{Json::parse(read_text(context, arguments[1])), {bytes.begin(), bytes.end()}};
  Message reply;
  static_cast<Bridge*>(JS_GetContextOpaque(context))
      ->dispatch(read_text(context, arguments[0]), std::move(request),
                 [&reply](Message message) { reply = std::move(message); });
  const JSValue pair = JS_NewArray(context);
  JS_SetPropertyUint32(context, pair, 0, create_json_text(context, reply.fields));
  JS_SetPropertyUint32(context, pair, 1, create_buffer(context, reply.bytes));
  return pair;
} catch (const std::exception& error) {
  return JS_ThrowInternalError(context, "%s", error.what());
}

JSValue decode_utf8(JSContext* context, JSValueConst, int, JSValueConst* arguments) {
  const auto bytes = read_buffer(context, arguments[0]);
  return JS_NewStringLen(context, reinterpret_cast<const char*>(bytes.data()), bytes.size());
}

void define_function(JSContext* context, const char* name, JSCFunction* function, int arity) {
  const ScriptValue global(context, JS_GetGlobalObject(context));
  JS_SetPropertyStr(context, global.value, name, JS_NewCFunction(context, function, name, arity));
}

std::string read_file(const std::filesystem::path& path) {
  std::string text(std::filesystem::file_size(path), '\0');
  std::ifstream(path, std::ios::binary).read(text.data(), text.size());
  return text;
}

}  // namespace

ScriptRuntime::ScriptRuntime(const std::filesystem::path& script_path, Bridge& bridge)
    : runtime_(JS_NewRuntime(), JS_FreeRuntime),
      context_(runtime_ ? JS_NewContext(runtime_.get()) : nullptr, JS_FreeContext) {
  JSContext* context = context_.get();
  if (!context) throw std::bad_alloc();
  JS_SetContextOpaque(context, &bridge);
  define_function(context, "callBridge", call_bridge, 3);
  define_function(context, "decodeUtf8", decode_utf8, 1);
  const std::string source = read_file(script_path);
  throw_if_failed({context, JS_Eval(context, source.c_str(), source.size(), script_path.c_str(),
                                    JS_EVAL_TYPE_GLOBAL | JS_EVAL_FLAG_STRICT)});
}

void ScriptRuntime::call_script(uint32_t call_id, const std::string& name, const Message& request) {
  JSContext* context = context_.get();
  const ScriptValue global(context, JS_GetGlobalObject(context));
  const ScriptValue handler(context, JS_GetPropertyStr(context, global.value, "handleCall"));
  const ScriptValue method(context, JS_NewString(context, name.c_str()));
  const ScriptValue fields(context, create_json_text(context, request.fields));
  const ScriptValue bytes(context, create_buffer(context, request.bytes));
  JSValue arguments[] = {JS_NewUint32(context, call_id), method.value, fields.value, bytes.value};
  throw_if_failed(
      {context, JS_Call(context, handler.value, JS_UNDEFINED, std::size(arguments), arguments)});
  JSContext* job_context = nullptr;
  while (JS_IsJobPending(runtime_.get())) JS_ExecutePendingJob(runtime_.get(), &job_context);
}

}  // namespace tonekiln
