#pragma once

#include <CoatpegSpecsJSI.h>
#include <jsi/hermes-interfaces.h>

#include <memory>
#include <utility>

namespace facebook::react {

/// Implements NativeTimeZone.ts for both platforms. Its methods run on the JavaScript thread.
class TimeZoneModule : public NativeTimeZoneCxxSpec<TimeZoneModule> {
 public:
  explicit TimeZoneModule(std::shared_ptr<CallInvoker> jsInvoker)
      : NativeTimeZoneCxxSpec(std::move(jsInvoker)) {}

  void resetCache(jsi::Runtime& runtime) {
    if (auto* hermesRuntime = jsi::castInterface<facebook::hermes::IHermes>(&runtime)) {
      hermesRuntime->resetTimezoneCache();
    }
  }
};

} // namespace facebook::react
