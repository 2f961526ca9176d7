#include "SoundCard.h"

#include <audioapi/core/utils/Constants.h>
#include <audioapi/ios/core/IOSAudioPlayer.h>

#include <algorithm>
#include <mutex>
#include <vector>

using audioapi::IOSAudioPlayer;
using audioapi::RENDER_QUANTUM_SIZE;

namespace {

std::atomic<bool> deviceAvailable{true};
std::atomic<size_t> liveCount{0};

// The library may destroy a context on one of its worker threads.
std::mutex playersMutex;
std::vector<IOSAudioPlayer *> openOldestFirst;

} // namespace

namespace audioapi {

IOSAudioPlayer::IOSAudioPlayer(
    const Render &render,
    float sampleRate,
    int channelCount,
    std::atomic<uint32_t> &)
    : render_(render),
      quantum_(std::make_shared<DSPAudioBuffer>(
          RENDER_QUANTUM_SIZE, channelCount, sampleRate)) {
  std::scoped_lock lock(playersMutex);
  openOldestFirst.push_back(this);
  liveCount++;
}

IOSAudioPlayer::~IOSAudioPlayer() {
  cleanup();
  liveCount--;
}

bool IOSAudioPlayer::start() {
  if (deviceAvailable) running_ = true;
  return running_;
}

void IOSAudioPlayer::cleanup() {
  stop();
  std::scoped_lock lock(playersMutex);
  std::erase(openOldestFirst, this);
}

DSPAudioBuffer &IOSAudioPlayer::renderQuantum() {
  render_(quantum_, RENDER_QUANTUM_SIZE);
  return *quantum_;
}

} // namespace audioapi

namespace phone::soundCard {

void pull(std::span<float> left, std::span<float> right) {
  std::scoped_lock lock(playersMutex);
  if (openOldestFirst.empty() || !openOldestFirst.back()->isRunning()) {
    std::ranges::fill(left, 0.0f);
    std::ranges::fill(right, 0.0f);
    return;
  }
  for (size_t frame = 0; frame < left.size(); frame += RENDER_QUANTUM_SIZE) {
    auto &quantum = openOldestFirst.back()->renderQuantum();
    std::copy_n(quantum.getChannel(0)->begin(), RENDER_QUANTUM_SIZE, &left[frame]);
    std::copy_n(quantum.getChannel(1)->begin(), RENDER_QUANTUM_SIZE, &right[frame]);
  }
}

void setRunning(bool running) {
  std::scoped_lock lock(playersMutex);
  if (openOldestFirst.empty()) return;
  if (running) {
    openOldestFirst.back()->resume();
  } else {
    openOldestFirst.back()->stop();
  }
}

void setAvailable(bool available) {
  deviceAvailable = available;
}

size_t openPlayers() {
  std::scoped_lock lock(playersMutex);
  return openOldestFirst.size();
}

size_t livePlayers() {
  return liveCount;
}

} // namespace phone::soundCard
