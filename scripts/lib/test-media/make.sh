#!/bin/sh
# Made the files in this folder, from ffmpeg's test picture and a tone. They are committed so that the tests need no ffmpeg.
set -e
cd "$(dirname "$0")"
make() { ffmpeg -v error -nostdin -y -f lavfi "$@"; }
picture=testsrc=size=160x90:rate=5
tone=sine=sample_rate=16000

for ending in jpg png webp; do make -i $picture -frames:v 1 "test.$ending"; done
make -i $tone -t 1 -b:a 16k test.m4a
make -i $tone -t 0.1 test.wav
make -i $picture -f lavfi -i $tone -t 12 -c:v libx264 -crf 35 -pix_fmt yuv420p -b:a 8k -movflags +faststart test.mp4
