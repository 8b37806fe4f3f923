"""Downloads the two models into the given folder, in the form that kokoro.py and listener.py load."""

import shutil
import sys

import onnx
from ctranslate2.converters import TransformersConverter
from huggingface_hub import hf_hub_download

KOKORO = "onnx-community/Kokoro-82M-v1.0-ONNX"
PITCH_CURVE = "/encoder/Squeeze_output_0"
DURATIONS = "/encoder/Gather_output_0"
folder = sys.argv[1]

TransformersConverter("openai/whisper-small", copy_files=["tokenizer.json"]).convert(
    f"{folder}/whisper", quantization="int8", force=True
)

# Scaling the pitch curve before the vocoder changes the pitch without the artefacts of shifting audio.
model = onnx.load(hf_hub_download(KOKORO, "onnx/model.onnx"))
index, node = next((i, n) for i, n in enumerate(model.graph.node) if PITCH_CURVE in n.output)
node.output[0] = "natural_pitch"
model.graph.node.insert(index + 1, onnx.helper.make_node("Mul", ["natural_pitch", "pitch"], [PITCH_CURVE]))
model.graph.input.append(onnx.helper.make_tensor_value_info("pitch", onnx.TensorProto.FLOAT, [1]))
# Each phoneme gets a speed of its own, and the model tells how long each one lasted.
next(i for i in model.graph.input if i.name == "speed").type.tensor_type.shape.dim[0].dim_param = "phonemes"
model.graph.output.append(onnx.helper.make_tensor_value_info(DURATIONS, onnx.TensorProto.INT64, ["phonemes"]))
onnx.save(model, f"{folder}/kokoro.onnx")
shutil.copyfile(hf_hub_download(KOKORO, "tokenizer.json"), f"{folder}/kokoro-tokens.json")
