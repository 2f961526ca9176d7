#include "NodeApi.h"

#include <mutex>
#include <thread>
#include <vector>

namespace phone::node {
namespace {

napi_env attachedEnv;
std::thread::id javaScriptThread;
bool exiting = false;

std::mutex releasedMutex;
std::vector<napi_ref> released;

} // namespace

void attach(napi_env env) {
  attachedEnv = env;
  javaScriptThread = std::this_thread::get_id();
  napi_add_env_cleanup_hook(env, [](void *) { exiting = true; }, nullptr);
}

napi_env env() {
  return attachedEnv;
}

void release(napi_ref reference) {
  if (std::this_thread::get_id() == javaScriptThread) {
    napi_delete_reference(attachedEnv, reference);
    return;
  }
  std::scoped_lock lock(releasedMutex);
  released.push_back(reference);
}

void deleteReleasedReferences() {
  std::scoped_lock lock(releasedMutex);
  for (napi_ref reference : released) napi_delete_reference(attachedEnv, reference);
  released.clear();
}

bool isExiting() {
  return exiting;
}

} // namespace phone::node
