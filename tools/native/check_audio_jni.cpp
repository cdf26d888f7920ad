// Implements the external function of CheckJniBindings.kt.

#include <jni.h>

#include <cstddef>
#include <vector>

#include "shared_core.h"

extern "C" JNIEXPORT jfloatArray JNICALL
Java_app_saylight_engine_CheckJniBindingsKt_processBlock(JNIEnv* env, jclass, jfloatArray samples) {
  const jsize sampleCount = env->GetArrayLength(samples);
  std::vector<float> input(static_cast<std::size_t>(sampleCount));
  std::vector<float> output(2 * input.size());
  env->GetFloatArrayRegion(samples, 0, sampleCount, input.data());

  sharedCore.openGate();
  sharedCore.pushInput(input.data(), input.size());
  sharedCore.pullInterleavedOutput(output.data(), input.size());

  jfloatArray frames = env->NewFloatArray(2 * sampleCount);
  env->SetFloatArrayRegion(frames, 0, 2 * sampleCount, output.data());
  return frames;
}
