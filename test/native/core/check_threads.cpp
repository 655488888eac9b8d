// Runs the core's four roles on four threads, as a phone does, under a sanitizer. It fails if the
// render or capture thread allocates, or if a frame or tick is missing or a sample is not finite.
// .ci/check-cpp builds and runs it.
#include <sanitizer/allocator_interface.h>

#include <algorithm>
#include <array>
#include <atomic>
#include <cmath>
#include <cstdio>
#include <cstdlib>
#include <limits>
#include <random>
#include <thread>
#include <vector>

#include "capture/sample_queue.h"
#include "hushling_audio.h"

namespace {

constexpr int kDurationSeconds = 20;
constexpr int kMaximumBlockLength = 2048;
constexpr int kSoundCount = 7;
constexpr float kInfinity = std::numeric_limits<float>::infinity();
constexpr std::array kInvalidValues{std::numeric_limits<float>::quiet_NaN(), kInfinity, -kInfinity,
                                    std::numeric_limits<float>::max()};

// Calls of malloc, free, new and delete on this thread.
thread_local int heap_call_count = 0;

void count_allocation(const volatile void* /*pointer*/, size_t /*size*/) { ++heap_call_count; }
void count_deallocation(const volatile void* /*pointer*/) { ++heap_call_count; }

void check_condition(bool condition, const char* failure_message) {
  if (!condition) {
    std::fprintf(stderr, "FAILED: %s\n", failure_message);
    std::abort();
  }
}

int draw_integer(std::minstd_rand& random, int minimum, int maximum) {
  return std::uniform_int_distribution(minimum, maximum)(random);
}

// One engine whose microphone hears its own playback. The threads pace each other with relaxed
// atomics, which create no ordering that could hide a race from ThreadSanitizer.
class ThreadedSession {
 public:
  explicit ThreadedSession(int sample_rate)
      : sample_rate_(sample_rate),
        engine_(hushling_create_engine(sample_rate, sample_rate, 1)),
        echo_queue_(sample_rate) {}
  ThreadedSession(const ThreadedSession&) = delete;
  ThreadedSession& operator=(const ThreadedSession&) = delete;
  ~ThreadedSession() { hushling_destroy_engine(engine_); }

  void run_roles() {
    std::array threads{std::thread(&ThreadedSession::run_control, this),
                       std::thread(&ThreadedSession::run_render, this),
                       std::thread(&ThreadedSession::run_capture, this),
                       std::thread(&ThreadedSession::run_analysis, this)};
    for (std::thread& thread : threads) {
      thread.join();
    }
  }

 private:
  void run_control() {
    std::minstd_rand random(1);
    for (int second = 0; second < kDurationSeconds; ++second) {
      wait_for_count(rendered_count_, second * sample_rate_);
      const auto volume = static_cast<float>(draw_integer(random, 20, 100));
      hushling_set_sound(engine_, second / 2 % kSoundCount, volume / 100, 1 - volume / 100);
      hushling_ramp_volume(engine_, hushling_get_volume(engine_), volume, 0.5F);
    }
  }

  void run_render() {
    std::minstd_rand random(2);
    std::array<float, kMaximumBlockLength> block{};
    heap_call_count = 0;
    for (int position = 0; position < get_total_count();) {
      wait_for_count(captured_count_, position - sample_rate_ / 4);
      const int count = draw_block_length(random, position);
      hushling_render_playback(engine_, block.data(), count);
      echo_queue_.push(std::span(block).first(count));
      position += count;
      rendered_count_.store(position, std::memory_order_relaxed);
    }
    check_condition(heap_call_count == 0, "The render thread used the heap.");
  }

  void run_capture() {
    std::minstd_rand random(3);
    std::array<float, kMaximumBlockLength> block{};
    heap_call_count = 0;
    for (int position = 0; position < get_total_count();) {
      wait_for_count(frame_count_, position / sample_rate_ - 1);
      wait_for_count(rendered_count_, position + 1);
      const auto samples =
          echo_queue_.pop(std::span(block).first(draw_block_length(random, position)));
      if (draw_integer(random, 0, 50) == 0) {
        std::copy(kInvalidValues.begin(), kInvalidValues.end(), block.begin());
      }
      hushling_push_capture(engine_, samples.data(), static_cast<int32_t>(samples.size()));
      position += static_cast<int>(samples.size());
      captured_count_.store(position, std::memory_order_relaxed);
    }
    check_condition(heap_call_count == 0, "The capture thread used the heap.");
  }

  void run_analysis() {
    std::vector<float> frame(HUSHLING_FRAME_SAMPLE_COUNT);
    check_condition(heap_call_count > 0, "The heap hooks missed an allocation.");
    float input_level = 0;
    int tick_count = 0;
    while (frame_count_.load(std::memory_order_relaxed) < kDurationSeconds) {
      if (hushling_read_frame(engine_, frame.data(), &input_level)) {
        const auto is_finite = [](float value) { return std::isfinite(value); };
        check_condition(
            is_finite(input_level) && std::all_of(frame.begin(), frame.end(), is_finite),
            "A frame or its input_level is not finite.");
        frame_count_.fetch_add(1, std::memory_order_relaxed);
      }
      tick_count += hushling_consume_ticks(engine_);
      std::this_thread::yield();
    }
    check_condition(tick_count == kDurationSeconds, "tick_count differs from kDurationSeconds.");
  }

  static void wait_for_count(const std::atomic<int>& count, int minimum) {
    while (count.load(std::memory_order_relaxed) < minimum) {
      std::this_thread::yield();
    }
  }

  [[nodiscard]] int get_total_count() const { return kDurationSeconds * sample_rate_; }

  int draw_block_length(std::minstd_rand& random, int position) const {
    return std::min(draw_integer(random, 0, kMaximumBlockLength), get_total_count() - position);
  }

  int sample_rate_;
  HushlingEngine* engine_;
  hushling::SampleQueue echo_queue_;
  std::atomic<int> rendered_count_{0};
  std::atomic<int> captured_count_{0};
  std::atomic<int> frame_count_{0};
};

// An analysis thread that stalls must not make the audio threads allocate or overrun a queue.
void check_queue_overflow() {
  constexpr int kSampleRate = 8000;
  HushlingEngine* engine = hushling_create_engine(kSampleRate, kSampleRate, 1);
  std::vector<float> samples(size_t{kDurationSeconds} * kSampleRate, 0.5F);
  const auto count = static_cast<int32_t>(samples.size());
  heap_call_count = 0;
  for (const int32_t sample_count : {count, count, 0, -1}) {
    hushling_push_reference(engine, samples.data(), sample_count);
    hushling_push_capture(engine, samples.data(), sample_count);
  }
  check_condition(heap_call_count == 0, "A full queue used the heap.");
  float input_level = 0;
  check_condition(hushling_read_frame(engine, samples.data(), &input_level),
                  "A full queue gave no frame.");
  hushling_destroy_engine(engine);
}

}  // namespace

int main() {
  __sanitizer_install_malloc_and_free_hooks(count_allocation, count_deallocation);
  for (const int sample_rate : {8000, 44100, 48000}) {
    ThreadedSession(sample_rate).run_roles();
  }
  check_queue_overflow();
  std::puts("The audio core passed its thread and allocation checks.");
}
