"""Keeps models loaded on one thread. Reads one JSON request a line and writes one JSON answer a line.

A request names a module of this folder, whose `load` takes the folder of models and gives the function to call.
"""

import importlib
import json
import sys
from functools import cache

answers, sys.stdout = sys.stdout, sys.stderr


@cache
def load(name):
    return importlib.import_module(name).load(sys.argv[1])


for line in sys.stdin:
    name, arguments = json.loads(line)
    try:
        run = load(name)
        answer = {"value": None if arguments is None else run(**arguments)}
    except Exception as error:
        answer = {"error": f"{type(error).__name__}: {error}"}
    print(json.dumps(answer), file=answers, flush=True)
