// The addon's exports. addon.ts holds their types.
#include "JobQueue.h"
#include "NodeRuntime.h"
#include "SoundCard.h"

#include <audioapi/HostObjects/AudioContextHostObject.h>
#include <audioapi/HostObjects/events/AudioEventHandlerRegistryHostObject.h>
#include <audioapi/HostObjects/sources/AudioBufferHostObject.h>
#include <audioapi/core/utils/Constants.h>
#include <audioapi/events/AudioEventHandlerRegistry.h>

#include <span>
#include <type_traits>

namespace phone {
namespace {

using Arguments = const Value *;

class Addon {
 public:
  void exportTo(napi_value target) {
    Object exports = runtime_.fromNode(target).asObject(runtime_);
    exportHostObjectAccess(exports);
    exportSoundCard(exports);
    define(exports, "install", [this](Arguments given) {
      runtime_.setProxyFactory(given[0].asObject(runtime_).asFunction(runtime_));
      installLibraryGlobals();
    });
    define(exports, "pump", [this](Arguments) {
      node::deleteReleasedReferences();
      jobs_->runWaiting(runtime_);
    });
  }

 private:
  // What the library's native module installs on a phone, as far as playback
  // needs it.
  void installLibraryGlobals() {
    using namespace audioapi;
    Object global = runtime_.global();
    global.setProperty(
        runtime_, "AudioEventEmitter", create<AudioEventHandlerRegistryHostObject>(events_));
    define(global, "createAudioContext", [this](Arguments given) {
      float sampleRate = given[0].asNumber();
      return create<AudioContextHostObject>(
          sampleRate, events_, RuntimeRegistry{}, &runtime_, jobs_);
    });
    define(global, "createAudioBuffer", [this](Arguments given) {
      int channels = given[0].asNumber();
      size_t frames = given[1].asNumber();
      float sampleRate = given[2].asNumber();
      return create<AudioBufferHostObject>(
          std::make_shared<AudioBuffer>(frames, channels, sampleRate));
    });
  }

  void exportHostObjectAccess(Object &exports) {
    define(exports, "getHostProperty", [this](Arguments given) {
      return hostObject(given[0])->get(runtime_, propertyName(given[1]));
    });
    define(exports, "setHostProperty", [this](Arguments given) {
      hostObject(given[0])->set(runtime_, propertyName(given[1]), given[2]);
    });
  }

  void exportSoundCard(Object &exports) {
    define(exports, "pull", [this](Arguments given) {
      double first = given[2].asNumber();
      double frames = std::floor(given[3].asNumber()) * audioapi::RENDER_QUANTUM_SIZE;
      soundCard::pull(samples(given[0], first, frames), samples(given[1], first, frames));
    });
    define(exports, "setDeviceRunning", [](Arguments given) {
      soundCard::setRunning(given[0].asBool());
    });
    define(exports, "setDeviceAvailable", [](Arguments given) {
      soundCard::setAvailable(given[0].asBool());
    });
    define(exports, "openPlayers", [](Arguments) { return double(soundCard::openPlayers()); });
    define(exports, "livePlayers", [](Arguments) { return double(soundCard::livePlayers()); });
  }

  void define(Object &target, const char *name, auto body) {
    auto hostFunction = [body](Runtime &, const Value &, Arguments given, size_t) -> Value {
      if constexpr (std::is_void_v<decltype(body(given))>) {
        body(given);
        return Value::undefined();
      } else {
        return body(given);
      }
    };
    auto id = PropNameID::forAscii(runtime_, name);
    target.setProperty(
        runtime_, id, Function::createFromHostFunction(runtime_, id, 0, hostFunction));
  }

  template <typename Host>
  Object create(auto &&...arguments) {
    return Object::createFromHostObject(runtime_, std::make_shared<Host>(arguments...));
  }

  std::shared_ptr<HostObject> hostObject(const Value &proxy) {
    return proxy.asObject(runtime_).asHostObject(runtime_);
  }

  PropNameID propertyName(const Value &name) {
    return PropNameID::forString(runtime_, name.asString(runtime_));
  }

  // A stretch of a Float32Array.
  std::span<float> samples(const Value &floats, double first, double count) {
    Object array = floats.asObject(runtime_);
    double room = array.getProperty(runtime_, "byteLength").asNumber() / sizeof(float);
    if (!(first >= 0 && count >= 0 && first + count <= room)) {
      throw std::out_of_range("The pulled frames do not fit in the array.");
    }
    size_t byteOffset = array.getProperty(runtime_, "byteOffset").asNumber();
    auto buffer = array.getPropertyAsObject(runtime_, "buffer").getArrayBuffer(runtime_);
    auto *start = reinterpret_cast<float *>(buffer.data(runtime_) + byteOffset);
    return {start + size_t(first), size_t(count)};
  }

  NodeRuntime runtime_;
  std::shared_ptr<JobQueue> jobs_ = std::make_shared<JobQueue>();
  std::shared_ptr<audioapi::AudioEventHandlerRegistry> events_ =
      std::make_shared<audioapi::AudioEventHandlerRegistry>(&runtime_, jobs_);
};

} // namespace
} // namespace phone

NAPI_MODULE_INIT() {
  phone::node::attach(env);
  // Never deleted: the library's threads use it until the process ends.
  auto *addon = new phone::Addon;
  addon->exportTo(exports);
  return exports;
}
