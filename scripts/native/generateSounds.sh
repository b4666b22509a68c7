#!/bin/sh
# Synthesises assets/sounds with SoX. Each file ends in silence, so that it loops without a click.
set -eu

output_directory="$(dirname "$0")/../../assets/sounds"
note_directory="$(mktemp -d)"
trap 'rm -r "$note_directory"' EXIT

# Arguments: name, start in seconds, pitch in Hz, overtone in Hz, decay in seconds.
# Two linear fades multiply into the quadratic decay of a struck bar.
synthesize_note() {
  sox -R -r 22050 -c 2 -n -c 1 "$note_directory/$1-$2.wav" \
    synth "$5" sine "$3" sine "$4" remix 1v0.75,2v0.25 \
    fade t 0 "$5" "$5" fade t 0 "$5" "$5" fade t 0.004 pad "$2"
}

# Arguments: name, trailing silence in seconds.
mix_notes() {
  sox -R -m "$note_directory/$1"-*.wav -b 16 "$output_directory/$1.wav" norm -1 pad 0 "$2"
}

# A counter chime: a slow rising arpeggio in C major.
synthesize_note new_order 0.00 783.99 1567.98 1.2
synthesize_note new_order 0.22 1046.50 2093.00 1.2
synthesize_note new_order 0.44 1318.51 2637.02 1.2
synthesize_note new_order 0.66 1567.98 3135.96 1.6
mix_notes new_order 0.7

# A marimba call: two quick triplets, pitched to carry over traffic.
for start in 0 1; do
  synthesize_note job_offer "$start.00" 1174.66 3523.98 0.35
  synthesize_note job_offer "$start.13" 880.00 2640.00 0.35
  synthesize_note job_offer "$start.26" 1174.66 3523.98 0.55
done
mix_notes job_offer 0.7
