name: art-identifier-training
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12
  - tensorflow-cpu=2.19.1
  - keras=3.15.1
  - numpy>=2
  - py-opencv
  - ruff
  - mypy
