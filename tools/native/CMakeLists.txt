# The JNI library without Oboe, for a desktop JVM. check_audio_jni.cpp takes the place of the streams.
cmake_minimum_required(VERSION 3.22)
project(saylight_audio_check LANGUAGES CXX)

set(module_directory ${CMAKE_CURRENT_SOURCE_DIR}/../../modules/audio-engine)
set(jni_directory ${module_directory}/android/src/main/cpp)
add_subdirectory(${module_directory}/cpp audio_core)
add_library(saylight_audio SHARED ${jni_directory}/audio_core_jni.cpp check_audio_jni.cpp)
target_include_directories(saylight_audio PRIVATE ${jni_directory})
target_link_libraries(saylight_audio PRIVATE saylight_audio_core)
