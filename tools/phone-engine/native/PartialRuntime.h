// The parts of JSI that the audio library never uses. Each throws with its
// name, so a newer library that needs one says which to add to NodeRuntime.
#pragma once

#include <jsi/jsi.h>

#include <stdexcept>
#include <string>

namespace phone {

using namespace facebook::jsi;

#define MISSING \
  override { throw std::logic_error(std::string("The phone engine lacks ") + __func__); }

class PartialRuntime : public Runtime {
 public:
  Value evaluateJavaScript(const std::shared_ptr<const Buffer> &, const std::string &) MISSING
  std::shared_ptr<const PreparedJavaScript> prepareJavaScript(
      const std::shared_ptr<const Buffer> &, std::string) MISSING
  Value evaluatePreparedJavaScript(const std::shared_ptr<const PreparedJavaScript> &) MISSING
  void queueMicrotask(const Function &) MISSING
  bool drainMicrotasks(int) MISSING

  PointerValue *cloneSymbol(const PointerValue *) MISSING
  PropNameID createPropNameIDFromSymbol(const Symbol &) MISSING
  std::string symbolToString(const Symbol &) MISSING
  bool strictEquals(const Symbol &, const Symbol &) const MISSING

  PointerValue *cloneBigInt(const PointerValue *) MISSING
  BigInt createBigIntFromInt64(int64_t) MISSING
  BigInt createBigIntFromUint64(uint64_t) MISSING
  bool bigintIsInt64(const BigInt &) MISSING
  bool bigintIsUint64(const BigInt &) MISSING
  uint64_t truncate(const BigInt &) MISSING
  String bigintToString(const BigInt &, int) MISSING
  bool strictEquals(const BigInt &, const BigInt &) const MISSING

  bool isHostFunction(const Function &) const MISSING
  HostFunctionType &getHostFunction(const Function &) MISSING
  bool hasNativeState(const Object &) MISSING
  std::shared_ptr<NativeState> getNativeState(const Object &) MISSING
  void setNativeState(const Object &, std::shared_ptr<NativeState>) MISSING
  Array getPropertyNames(const Object &) MISSING
  WeakObject createWeakObject(const Object &) MISSING
  Value lockWeakObject(const WeakObject &) MISSING
};

#undef MISSING

} // namespace phone
