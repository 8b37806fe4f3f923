"""Speaks Turkish text with Antalia Mini, and writes raw 32-bit float samples at 24 kHz."""

import numpy as np
import parselmouth
from antalia_mini import Antalia

RATE = 24000
PITCH_RANGE_HZ = (75, 500)


def recast(samples, hertz, formants):
    """The model has one voice, so each guide gets a median pitch and a size of throat of their own."""
    sound = parselmouth.Sound(samples.astype(np.float64), RATE)
    changed = parselmouth.praat.call(sound, "Change gender", *PITCH_RANGE_HZ, formants, hertz, 1, 1)
    return changed.values[0].astype(np.float32)


def load(_folder):
    # The package reads the folder in ANTALIA_MINI_MODEL, or else downloads its weights.
    model = Antalia(device="cpu", sample_rate=RATE, threads=1, warmup=False)

    def speak(words, seed, speed, hertz, formants, file):
        recast(model.say(words, seed=seed, speed=speed).audio, hertz, formants).tofile(file)

    return speak
