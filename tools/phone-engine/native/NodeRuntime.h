// JSI, React Native's interface between C++ and JavaScript, on Node-API.
#pragma once

#include "NodeApi.h"
#include "PartialRuntime.h"

#include <optional>
#include <string>
#include <vector>

namespace phone {

class NodeRuntime : public PartialRuntime {
 public:
  // Throws the pending JavaScript exception, if there is one.
  Value fromNode(napi_value value);

  // Node-API cannot intercept property access, so JavaScript supplies a
  // function that makes a Proxy to stand for each host object.
  void setProxyFactory(Function factory) { createProxy_ = std::move(factory); }

  Object global() override;
  std::string description() override { return "Node-API"; }
  bool isInspectable() override { return false; }

  PointerValue *cloneString(const PointerValue *value) override;
  PointerValue *cloneObject(const PointerValue *value) override;
  PointerValue *clonePropNameID(const PointerValue *value) override;

  PropNameID createPropNameIDFromAscii(const char *text, size_t length) override;
  PropNameID createPropNameIDFromUtf8(const uint8_t *text, size_t length) override;
  PropNameID createPropNameIDFromString(const String &text) override;
  String createStringFromAscii(const char *text, size_t length) override;
  String createStringFromUtf8(const uint8_t *text, size_t length) override;
  std::string utf8(const PropNameID &name) override;
  std::string utf8(const String &text) override;
  bool compare(const PropNameID &a, const PropNameID &b) override;
  bool strictEquals(const String &a, const String &b) const override;

  Object createObject() override;
  Value getProperty(const Object &object, const PropNameID &name) override;
  Value getProperty(const Object &object, const String &name) override;
  bool hasProperty(const Object &object, const PropNameID &name) override;
  bool hasProperty(const Object &object, const String &name) override;
  void setPropertyValue(const Object &object, const PropNameID &name, const Value &value) override;
  void setPropertyValue(const Object &object, const String &name, const Value &value) override;
  bool strictEquals(const Object &a, const Object &b) const override;
  bool instanceOf(const Object &object, const Function &constructor) override;
  void setExternalMemoryPressure(const Object &, size_t) override {}

  Object createObject(std::shared_ptr<HostObject> host) override;
  bool isHostObject(const Object &object) const override;
  std::shared_ptr<HostObject> getHostObject(const Object &object) override;

  Array createArray(size_t length) override;
  bool isArray(const Object &object) const override;
  size_t size(const Array &array) override;
  Value getValueAtIndex(const Array &array, size_t index) override;
  void setValueAtIndexImpl(const Array &array, size_t index, const Value &value) override;

  ArrayBuffer createArrayBuffer(std::shared_ptr<MutableBuffer> buffer) override;
  bool isArrayBuffer(const Object &object) const override;
  size_t size(const ArrayBuffer &buffer) override;
  uint8_t *data(const ArrayBuffer &buffer) override;

  Function createFunctionFromHostFunction(
      const PropNameID &name, unsigned parameterCount, HostFunctionType body) override;
  bool isFunction(const Object &object) const override;
  Value call(
      const Function &function, const Value &self, const Value *arguments, size_t count) override;
  Value callAsConstructor(const Function &function, const Value *arguments, size_t count) override;

 private:
  struct Handle;
  struct HostFunction;

  static Handle &handleOf(const PointerValue *value);
  static Handle &handleOf(const Pointer &pointer);
  static Object objectFromNode(napi_value value);
  static napi_value toNode(const Pointer &pointer);
  static napi_value toNode(const Value &value);
  static std::vector<napi_value> toNode(const Value *values, size_t count);
  static napi_value callHostFunction(napi_env env, napi_callback_info info);

  std::optional<Function> createProxy_;
};

} // namespace phone
