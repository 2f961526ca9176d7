# Run by compile.ts from the project's root, with OUT and NODE_HEADERS set.

HERE := tools/phone-engine
NATIVE := $(HERE)/native
LIBRARY := node_modules/react-native-audio-api/common/cpp
AUDIO := $(LIBRARY)/audioapi
REACT := node_modules/react-native/ReactCommon

# Recording, streaming and file export need code that only a phone has.
PHONE_ONLY := Recorder|FileWriter|Concatenator|AudioFileUtils|Streamer|AudioFileProperties|DecoderHostObject
AUDIO_FOLDERS := $(addprefix $(AUDIO)/,core dsp HostObjects jsi events utils)
SOURCES := $(wildcard $(NATIVE)/*.cpp) \
  $(shell find $(AUDIO_FOLDERS) -name '*.cpp' | grep -Ev '$(PHONE_ONLY)') \
  $(AUDIO)/core/sources/RecorderAdapterNode.cpp \
  $(AUDIO)/libs/miniaudio/MiniAudioDecoding.cpp \
  $(AUDIO)/libs/pffft/pffft.c \
  $(AUDIO)/dsp/r8brain/fft/pffft_double.c \
  $(REACT)/jsi/jsi/jsi.cpp
OBJECTS := $(SOURCES:%=$(OUT)/objects/%.o)

DEFINES := -DNDEBUG -DRN_AUDIO_API_ENABLE_WORKLETS=0 \
  -DRN_AUDIO_API_FFMPEG_DISABLED=1 -DRN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1 \
  -DMA_NO_LIBOPUS=1 -DMA_NO_LIBVORBIS=1 -DHAVE_X86_SSE2=1
INCLUDES := -I$(NATIVE)/include -I$(LIBRARY) -I$(REACT)/jsi \
  -I$(REACT)/callinvoker -I'$(NODE_HEADERS)'
CFLAGS := -O2 -fPIC -w $(INCLUDES)
CXXFLAGS := -std=c++20 $(CFLAGS) $(DEFINES) -include $(NATIVE)/include/prelude.h

.DELETE_ON_ERROR:

$(OUT)/complete: $(OUT)/engine.node $(OUT)/api.cjs
	find $(dir $(OUT)) -mindepth 1 -maxdepth 1 -type d ! -name $(notdir $(OUT)) -exec rm -r {} +
	touch $@

$(OUT)/engine.node: $(OBJECTS)
	g++ -shared -pthread $^ -o $@ -ldl

$(OUT)/api.cjs:
	node_modules/.bin/esbuild $(HERE)/library/api.js --bundle --platform=node \
	  --alias:react-native=./$(HERE)/library/reactNative.js \
	  --alias:react-native-worklets=./$(HERE)/library/worklets \
	  --log-level=error --outfile=$@

$(OUT)/objects/%.cpp.o: %.cpp
	mkdir -p $(@D)
	g++ $(CXXFLAGS) -c $< -o $@

$(OUT)/objects/%.c.o: %.c
	mkdir -p $(@D)
	gcc $(CFLAGS) -c $< -o $@
