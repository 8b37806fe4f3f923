"""Speaks phonemes in a given style, and writes raw 32-bit float samples at 24 kHz."""

import json

import numpy as np
import onnxruntime

FRAME = 600  # Samples in one unit of Kokoro's durations.


def pause_near(samples, frame):
    """The quietest moment near a frame. The sound runs up to four frames ahead of the model's durations."""
    moments = range((frame - 4) * FRAME, (frame + 2) * FRAME, FRAME // 2)
    return min(moments, key=lambda start: np.square(samples[start : start + FRAME]).sum()) + FRAME // 2


def load(folder):
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    model = onnxruntime.InferenceSession(f"{folder}/kokoro.onnx", options)
    with open(f"{folder}/kokoro-tokens.json", encoding="utf8") as tokens:
        phoneme_ids = json.load(tokens)["model"]["vocab"]

    def speak(phonemes, haste, edgeHaste, leadIn, style, speed, pitch, file):
        known = [(phoneme_ids[p], factor) for p, factor in zip(phonemes, haste) if p in phoneme_ids]
        ids, factors = zip((0, edgeHaste), *known, (0, edgeHaste))
        floats = {"style": [style], "speed": np.multiply(factors, speed), "pitch": [pitch]}
        inputs = {name: np.array(value, np.float32) for name, value in floats.items()}
        waveform, frames = model.run(None, {"input_ids": np.array([ids], np.int64), **inputs})
        samples = waveform.ravel()
        start = pause_near(samples, frames[:leadIn].sum()) if leadIn else 0
        samples[start:].tofile(file)

    return speak
