#include "NodeRuntime.h"

#include <array>
#include <atomic>
#include <string_view>

namespace phone {

using SharedHost = std::shared_ptr<HostObject>;
using SharedBuffer = std::shared_ptr<MutableBuffer>;

// What a JSI string, property name or object points to: text, or a strong
// reference to a JavaScript object. Clones share one Handle.
struct NodeRuntime::Handle : PointerValue {
  explicit Handle(std::string_view text) : text(text) {}
  explicit Handle(napi_ref reference) : reference(reference) {}

  Handle *share() {
    owners++;
    return this;
  }

  void invalidate() noexcept override {
    if (--owners > 0) return;
    if (reference) node::release(reference);
    delete this;
  }

  napi_value toNode() const {
    return reference ? node::call(napi_get_reference_value, reference)
                     : node::call(napi_create_string_utf8, text.data(), text.size());
  }

  const std::string text;
  const napi_ref reference = nullptr;
  std::atomic<int> owners{1};
};

struct NodeRuntime::HostFunction {
  NodeRuntime &runtime;
  HostFunctionType body;
};

// Conversions

NodeRuntime::Handle &NodeRuntime::handleOf(const PointerValue *value) {
  return *static_cast<Handle *>(const_cast<PointerValue *>(value));
}

NodeRuntime::Handle &NodeRuntime::handleOf(const Pointer &pointer) {
  return handleOf(getPointerValue(pointer));
}

Object NodeRuntime::objectFromNode(napi_value value) {
  return make<Object>(new Handle(node::call<napi_ref>(napi_create_reference, value, 1)));
}

Value NodeRuntime::fromNode(napi_value value) {
  if (node::call<bool>(napi_is_exception_pending)) {
    throw JSError(*this, fromNode(node::call(napi_get_and_clear_last_exception)));
  }
  switch (node::call<napi_valuetype>(napi_typeof, value)) {
    case napi_null:
      return Value::null();
    case napi_boolean:
      return node::call<bool>(napi_get_value_bool, value);
    case napi_number:
      return node::call<double>(napi_get_value_double, value);
    case napi_string: {
      std::string text(node::call<size_t>(napi_get_value_string_utf8, value, nullptr, 0), '\0');
      napi_get_value_string_utf8(node::env(), value, text.data(), text.size() + 1, nullptr);
      return make<String>(new Handle(text));
    }
    case napi_object:
    case napi_function:
      return objectFromNode(value);
    default:
      return Value::undefined();
  }
}

napi_value NodeRuntime::toNode(const Pointer &pointer) {
  return handleOf(pointer).toNode();
}

napi_value NodeRuntime::toNode(const Value &value) {
  if (value.isNull()) return node::call(napi_get_null);
  if (value.isBool()) return node::call(napi_get_boolean, value.getBool());
  if (value.isNumber()) return node::call(napi_create_double, value.getNumber());
  if (value.isString() || value.isObject()) return handleOf(getPointerValue(value)).toNode();
  return node::call(napi_get_undefined);
}

std::vector<napi_value> NodeRuntime::toNode(const Value *values, size_t count) {
  std::vector<napi_value> converted(count);
  for (size_t i = 0; i < count; i++) converted[i] = toNode(values[i]);
  return converted;
}

Runtime::PointerValue *NodeRuntime::cloneString(const PointerValue *value) {
  return handleOf(value).share();
}

Runtime::PointerValue *NodeRuntime::cloneObject(const PointerValue *value) {
  return handleOf(value).share();
}

Runtime::PointerValue *NodeRuntime::clonePropNameID(const PointerValue *value) {
  return handleOf(value).share();
}

// Strings and property names

PropNameID NodeRuntime::createPropNameIDFromAscii(const char *text, size_t length) {
  return make<PropNameID>(new Handle(std::string_view(text, length)));
}

PropNameID NodeRuntime::createPropNameIDFromUtf8(const uint8_t *text, size_t length) {
  return createPropNameIDFromAscii(reinterpret_cast<const char *>(text), length);
}

PropNameID NodeRuntime::createPropNameIDFromString(const String &text) {
  return make<PropNameID>(handleOf(text).share());
}

String NodeRuntime::createStringFromAscii(const char *text, size_t length) {
  return make<String>(new Handle(std::string_view(text, length)));
}

String NodeRuntime::createStringFromUtf8(const uint8_t *text, size_t length) {
  return createStringFromAscii(reinterpret_cast<const char *>(text), length);
}

std::string NodeRuntime::utf8(const PropNameID &name) {
  return handleOf(name).text;
}

std::string NodeRuntime::utf8(const String &text) {
  return handleOf(text).text;
}

bool NodeRuntime::compare(const PropNameID &a, const PropNameID &b) {
  return handleOf(a).text == handleOf(b).text;
}

bool NodeRuntime::strictEquals(const String &a, const String &b) const {
  return handleOf(a).text == handleOf(b).text;
}

// Objects

Object NodeRuntime::global() {
  return objectFromNode(node::call(napi_get_global));
}

Object NodeRuntime::createObject() {
  return objectFromNode(node::call(napi_create_object));
}

Value NodeRuntime::getProperty(const Object &object, const PropNameID &name) {
  return fromNode(node::call(napi_get_property, toNode(object), toNode(name)));
}

Value NodeRuntime::getProperty(const Object &object, const String &name) {
  return getProperty(object, createPropNameIDFromString(name));
}

bool NodeRuntime::hasProperty(const Object &object, const PropNameID &name) {
  return node::call<bool>(napi_has_property, toNode(object), toNode(name));
}

bool NodeRuntime::hasProperty(const Object &object, const String &name) {
  return hasProperty(object, createPropNameIDFromString(name));
}

void NodeRuntime::setPropertyValue(
    const Object &object, const PropNameID &name, const Value &value) {
  napi_set_property(node::env(), toNode(object), toNode(name), toNode(value));
}

void NodeRuntime::setPropertyValue(const Object &object, const String &name, const Value &value) {
  setPropertyValue(object, createPropNameIDFromString(name), value);
}

bool NodeRuntime::strictEquals(const Object &a, const Object &b) const {
  return node::call<bool>(napi_strict_equals, toNode(a), toNode(b));
}

bool NodeRuntime::instanceOf(const Object &object, const Function &constructor) {
  return node::call<bool>(napi_instanceof, toNode(object), toNode(constructor));
}

// Host objects

Object NodeRuntime::createObject(SharedHost host) {
  Object proxy = createProxy_.value().call(*this).asObject(*this);
  auto *owned = new SharedHost(std::move(host));
  napi_wrap(node::env(), toNode(proxy), owned, node::finalize<SharedHost>, owned, nullptr);
  return proxy;
}

bool NodeRuntime::isHostObject(const Object &object) const {
  return node::call<void *>(napi_unwrap, toNode(object)) != nullptr;
}

SharedHost NodeRuntime::getHostObject(const Object &object) {
  return *static_cast<SharedHost *>(node::call<void *>(napi_unwrap, toNode(object)));
}

// Arrays

Array NodeRuntime::createArray(size_t length) {
  return objectFromNode(node::call(napi_create_array_with_length, length)).getArray(*this);
}

bool NodeRuntime::isArray(const Object &object) const {
  return node::call<bool>(napi_is_array, toNode(object));
}

size_t NodeRuntime::size(const Array &array) {
  return node::call<uint32_t>(napi_get_array_length, toNode(array));
}

Value NodeRuntime::getValueAtIndex(const Array &array, size_t index) {
  return fromNode(node::call(napi_get_element, toNode(array), index));
}

void NodeRuntime::setValueAtIndexImpl(const Array &array, size_t index, const Value &value) {
  napi_set_element(node::env(), toNode(array), index, toNode(value));
}

// Array buffers

ArrayBuffer NodeRuntime::createArrayBuffer(SharedBuffer buffer) {
  napi_value created = node::call(
      napi_create_external_arraybuffer,
      buffer->data(),
      buffer->size(),
      node::finalize<SharedBuffer>,
      new SharedBuffer(buffer));
  return objectFromNode(created).getArrayBuffer(*this);
}

bool NodeRuntime::isArrayBuffer(const Object &object) const {
  return node::call<bool>(napi_is_arraybuffer, toNode(object));
}

size_t NodeRuntime::size(const ArrayBuffer &buffer) {
  return node::call<size_t>(napi_get_arraybuffer_info, toNode(buffer), nullptr);
}

uint8_t *NodeRuntime::data(const ArrayBuffer &buffer) {
  void *bytes = nullptr;
  napi_get_arraybuffer_info(node::env(), toNode(buffer), &bytes, nullptr);
  return static_cast<uint8_t *>(bytes);
}

// Functions

napi_value NodeRuntime::callHostFunction(napi_env env, napi_callback_info info) {
  // The library reads optional arguments without checking the count, so the
  // places beyond it must exist and hold undefined.
  constexpr size_t MAX_ARGUMENTS = 8;
  std::array<napi_value, MAX_ARGUMENTS> given;
  size_t count = MAX_ARGUMENTS;
  napi_value self;
  void *data;
  napi_get_cb_info(env, info, &count, given.data(), &self, &data);
  count = std::min(count, MAX_ARGUMENTS);

  auto &[runtime, body] = *static_cast<HostFunction *>(data);
  try {
    std::array<Value, MAX_ARGUMENTS> arguments;
    for (size_t i = 0; i < count; i++) arguments[i] = runtime.fromNode(given[i]);
    return toNode(body(runtime, runtime.fromNode(self), arguments.data(), count));
  } catch (const std::exception &error) {
    napi_throw_error(env, nullptr, error.what());
    return nullptr;
  }
}

Function NodeRuntime::createFunctionFromHostFunction(
    const PropNameID &name, unsigned, HostFunctionType body) {
  auto *owned = new HostFunction{*this, std::move(body)};
  const std::string &text = handleOf(name).text;
  napi_value function =
      node::call(napi_create_function, text.data(), text.size(), callHostFunction, owned);
  napi_add_finalizer(node::env(), function, nullptr, node::finalize<HostFunction>, owned, nullptr);
  return objectFromNode(function).getFunction(*this);
}

bool NodeRuntime::isFunction(const Object &object) const {
  return node::call<napi_valuetype>(napi_typeof, toNode(object)) == napi_function;
}

Value NodeRuntime::call(
    const Function &function, const Value &self, const Value *arguments, size_t count) {
  auto given = toNode(arguments, count);
  return fromNode(
      node::call(napi_call_function, toNode(self), toNode(function), count, given.data()));
}

Value NodeRuntime::callAsConstructor(
    const Function &function, const Value *arguments, size_t count) {
  auto given = toNode(arguments, count);
  return fromNode(node::call(napi_new_instance, toNode(function), count, given.data()));
}

} // namespace phone
