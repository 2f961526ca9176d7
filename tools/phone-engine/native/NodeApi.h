// Node-API for the one JavaScript thread that loads the addon.
#pragma once

#include <node_api.h>

namespace phone::node {

// Call once, on the JavaScript thread, before anything else here.
void attach(napi_env env);

napi_env env();

// Calls a Node-API function and returns what it writes to its last parameter.
template <typename Result = napi_value>
Result call(auto function, auto... arguments) {
  Result result{};
  function(env(), arguments..., &result);
  return result;
}

// Safe on any thread: off the JavaScript thread, the reference waits for
// deleteReleasedReferences.
void release(napi_ref reference);
void deleteReleasedReferences();

bool isExiting();

// Deletes the Owned that a collected JavaScript value kept alive. On exit Node
// finalizes everything in no useful order, so the memory is left to the system.
template <typename Owned>
void finalize(napi_env, void *, void *owned) {
  if (!isExiting()) delete static_cast<Owned *>(owned);
}

} // namespace phone::node
