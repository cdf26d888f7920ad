#!/bin/bash
# Xcode build phase: prepares the two models and copies them into the app bundle.
set -e

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."
# Xcode's PATH has no npm, which is installed beside node.
PATH="$(dirname "$NODE_BINARY"):$PATH" npm run models:prepare

output_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/models"
mkdir -p "$output_directory"
cp assets/models/*.tflite "$output_directory"
