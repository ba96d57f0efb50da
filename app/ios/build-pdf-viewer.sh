#!/bin/bash
# A build phase of the Xcode project. React Native's with-environment.sh sets NODE_BINARY.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
"$NODE_BINARY" "$SRCROOT/../buildPdfViewer.js" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
