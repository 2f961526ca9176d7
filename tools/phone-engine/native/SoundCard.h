// The phone's output device. It has no thread and no clock of its own: time
// passes only when frames are pulled.
#pragma once

#include <cstddef>
#include <span>

namespace phone::soundCard {

// Fills both channels, a whole number of quanta long, from the newest open
// player, or with silence if that is stopped or there is none.
void pull(std::span<float> left, std::span<float> right);

// Stops or restarts the newest open player without its context asking.
void setRunning(bool running);

// While false, no player starts or resumes.
void setAvailable(bool available);

// Players whose context has not been closed.
size_t openPlayers();

// Players whose context has not been destroyed.
size_t livePlayers();

} // namespace phone::soundCard
