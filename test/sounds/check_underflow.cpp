// Renders twelve hours of the sound whose index is the only argument, then prints the
// floating-point status flags. The processor sets them at the first denormal result or NaN.
#include <cfenv>
#include <iostream>
#include <span>
#include <string>
#include <vector>

#include "playback/player.h"

int main(int argc, char** argv) {
  constexpr int kSampleRate = 48000;
  constexpr int kSecondsPerHour = 3600;
  const int sound_index = std::stoi(std::span(argv, argc).back());

  hushling::Player player(kSampleRate, 1);
  std::vector<float> second(kSampleRate);
  std::feclearexcept(FE_ALL_EXCEPT);
  for (int hour = 0; hour < 12; ++hour) {
    // The hours cover every combination of three tones and textures, each after a fade-out.
    player.set_sound(sound_index, static_cast<float>(hour % 3 - 1),
                     0.5F * static_cast<float>(hour / 3 % 3));
    player.ramp_volume(0.0F, 100.0F, 2.0F);
    for (int index = 0; index < kSecondsPerHour; ++index) {
      if (index == kSecondsPerHour - 40) {
        player.ramp_volume(100.0F, 0.0F, 30.0F);
      }
      player.render(second);
    }
  }
  std::cout << "underflow=" << (std::fetestexcept(FE_UNDERFLOW) != 0)
            << " invalid=" << (std::fetestexcept(FE_INVALID) != 0) << "\n";
}
