// Work that the library's threads leave for the JavaScript thread: promise
// results and events. React Native runs it by itself; here the host asks.
#pragma once

#include <ReactCommon/CallInvoker.h>
#include <jsi/jsi.h>

#include <mutex>
#include <stdexcept>
#include <utility>
#include <vector>

namespace phone {

class JobQueue : public facebook::react::CallInvoker {
 public:
  using Job = facebook::react::CallFunc;

  void invokeAsync(Job &&job) noexcept override {
    std::scoped_lock lock(mutex_);
    jobs_.push_back(std::move(job));
  }

  void invokeSync(Job &&) override {
    throw std::logic_error("The phone engine lacks invokeSync");
  }

  void runWaiting(facebook::jsi::Runtime &runtime) {
    for (auto &job : takeWaiting()) job(runtime);
  }

 private:
  std::vector<Job> takeWaiting() {
    std::scoped_lock lock(mutex_);
    return std::exchange(jobs_, {});
  }

  std::mutex mutex_;
  std::vector<Job> jobs_;
};

} // namespace phone
