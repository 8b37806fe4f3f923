"""Keeps both models loaded on one thread. Reads one JSON request a line and writes one JSON answer a line."""

import json
import subprocess
import sys

import ctranslate2
import numpy as np
import onnxruntime
from faster_whisper.feature_extractor import FeatureExtractor
from tokenizers import Tokenizer

RATE = 16000
FRAME = 600  # Samples in one unit of Kokoro's durations.
folder = sys.argv[1]
options = onnxruntime.SessionOptions()
options.intra_op_num_threads = 1
kokoro = onnxruntime.InferenceSession(f"{folder}/kokoro.onnx", options)
with open(f"{folder}/kokoro-tokens.json", encoding="utf8") as tokens:
    phoneme_ids = json.load(tokens)["model"]["vocab"]
whisper = ctranslate2.models.Whisper(f"{folder}/whisper", compute_type="int8", intra_threads=1)
tokenizer = Tokenizer.from_file(f"{folder}/whisper/tokenizer.json")
spectrogram = FeatureExtractor()


def pause_near(samples, frame):
    """The quietest moment near a frame. The sound runs up to four frames ahead of the model's durations."""
    moments = range((frame - 4) * FRAME, (frame + 2) * FRAME, FRAME // 2)
    return min(moments, key=lambda start: np.square(samples[start : start + FRAME]).sum()) + FRAME // 2


def speak(phonemes, haste, leadIn, style, speed, pitch, file):
    known = [(phoneme_ids[p], factor) for p, factor in zip(phonemes, haste) if p in phoneme_ids]
    ids, factors = zip((0, 1), *known, (0, 1))
    floats = {"style": [style], "speed": np.multiply(factors, speed), "pitch": [pitch]}
    inputs = {name: np.array(value, np.float32) for name, value in floats.items()}
    waveform, frames = kokoro.run(None, {"input_ids": np.array([ids], np.int64), **inputs})
    samples = waveform.ravel()
    start = pause_near(samples, frames[:leadIn].sum()) if leadIn else 0
    samples[start:].tofile(file)


def decode(file):
    command = ["ffmpeg", "-nostdin", "-v", "error", "-i", file, "-ac", "1", "-ar", str(RATE), "-f", "f32le", "-"]
    return np.frombuffer(subprocess.check_output(command), np.float32)


def hear(files, language, window):
    clips = [decode(file) for file in files]
    seconds = min(30, max(window, 2 + max(map(len, clips)) // RATE))
    windows = np.stack([spectrogram(np.pad(c, (RATE // 5, seconds * RATE)))[:, : seconds * 100] for c in clips])
    prompt = ["<|startoftranscript|>", f"<|{language}|>", "<|transcribe|>", "<|notimestamps|>"]
    features = ctranslate2.StorageView.from_array(np.ascontiguousarray(windows))
    results = whisper.generate(features, [prompt] * len(clips), beam_size=5, max_length=min(448, 16 * seconds))
    return [tokenizer.decode(result.sequences_ids[0]).strip() for result in results]


for line in sys.stdin:
    action, arguments = json.loads(line)
    print(json.dumps({"speak": speak, "hear": hear}[action](**arguments)), flush=True)
