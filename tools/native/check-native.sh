#!/usr/bin/env bash
# Every check of the platform code that runs without the Android and Apple SDKs.
# Needs ktlint, kotlinc, clang-format, cmake and a C++20 compiler on PATH, and a JDK in JAVA_HOME.
set -euo pipefail
cd "$(dirname "$0")/../.."

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT
android_sources=modules/audio-engine/android/src/main

echo 'Kotlin syntax and format'
git ls-files -z '*.kt' | xargs -0 ktlint

echo 'C++ and Objective-C++ format'
git ls-files -z '*.cpp' '*.h' '*.mm' | xargs -0 clang-format --dry-run --Werror

echo 'JNI library, called from AudioCore.kt on the JVM'
jni_headers="$JAVA_HOME/include"
cmake -S tools/native -B "$output_directory/jni" --log-level=WARNING \
  -DCMAKE_CXX_FLAGS="-Wall -Wextra -Werror -isystem $jni_headers -isystem $jni_headers/$(uname -s | tr '[:upper:]' '[:lower:]')"
cmake --build "$output_directory/jni" >/dev/null
kotlinc "$android_sources/java/app/saylight/engine/AudioCore.kt" tools/native/CheckJniBindings.kt \
  -include-runtime -d "$output_directory/check.jar"
"$JAVA_HOME/bin/java" -Xcheck:jni --enable-native-access=ALL-UNNAMED \
  -Djava.library.path="$output_directory/jni" -jar "$output_directory/check.jar"

echo 'JNI names of AudioStreams.kt, which cannot be built without Oboe'
diff <(sed -n 's/.*external fun \([A-Za-z]*\).*/\1/p' "$android_sources/java/app/saylight/engine/AudioStreams.kt") \
  <(sed -n 's/.*Java_app_saylight_engine_AudioStreams_\([A-Za-z]*\).*/\1/p' "$android_sources/cpp/audio_streams_jni.cpp")

echo 'Codegen for both platforms, compared with the implementations'
for platform in android ios; do
  node node_modules/react-native/scripts/generate-codegen-artifacts.js \
    --path . --targetPlatform "$platform" --outputPath "$output_directory/$platform" >/dev/null
done
npx tsx tools/native/check-signatures.ts "$output_directory"

echo 'Autolinking'
npx tsx tools/native/check-autolinking.ts
