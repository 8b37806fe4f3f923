"""Transcribes clips with a Whisper model, and says which language it takes each for when it is not told."""

import re
import subprocess
from concurrent.futures import ThreadPoolExecutor
from functools import cache

import ctranslate2
import numpy as np
from faster_whisper.feature_extractor import FeatureExtractor
from tokenizers import Tokenizer

RATE = 16000
# In a short window Whisper sometimes writes its whole transcript again and again.
REPEATS = re.compile(r"^(.{10,}?[.!?]) \1.*")


def decode(file):
    command = ["ffmpeg", "-nostdin", "-v", "error", "-i", file, "-ac", "1", "-ar", str(RATE), "-f", "f32le", "-"]
    return np.frombuffer(subprocess.check_output(command), np.float32)


def load(folder):
    @cache
    def open_model(name):
        whisper = ctranslate2.models.Whisper(f"{folder}/{name}", compute_type="int8", intra_threads=1)
        return whisper, Tokenizer.from_file(f"{folder}/{name}/tokenizer.json"), FeatureExtractor(whisper.n_mels)

    def hear(files, language, model, window, beams):
        whisper, tokenizer, spectrogram = open_model(model)
        with ThreadPoolExecutor(len(files)) as pool:
            clips = list(pool.map(decode, files))
        seconds = min(30, max(window, 2 + max(map(len, clips)) // RATE))
        windows = np.stack([spectrogram(np.pad(c, (RATE // 5, seconds * RATE)))[:, : seconds * 100] for c in clips])
        encoded = whisper.encode(ctranslate2.StorageView.from_array(np.ascontiguousarray(windows)))
        token = f"<|{language}|>"
        prompts = [["<|startoftranscript|>", token, "<|transcribe|>", "<|notimestamps|>"]] * len(clips)
        results = whisper.generate(encoded, prompts, beam_size=beams, max_length=min(448, 16 * seconds))
        return [
            {
                "heard": REPEATS.sub(r"\1", tokenizer.decode(result.sequences_ids[0]).strip()),
                "takenFor": languages[0][0][2:-2],
                "languageOdds": round(dict(languages)[token], 2),
            }
            for result, languages in zip(results, whisper.detect_language(encoded))
        ]

    return hear
